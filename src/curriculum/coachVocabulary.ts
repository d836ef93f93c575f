import type { PieceSymbol } from '../types/chess';

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export const SPOKEN_PIECE_NAMES: Record<PieceSymbol, string> = {
  p: 'pawn',
  n: 'knight',
  b: 'bishop',
  r: 'rook',
  q: 'queen',
  k: 'king',
};

/** The words that describe a move, by what they claim about it. */
export const MOVE_WORDS = {
  motion: splitWords(`
    bring brings come comes escape escapes go goes hop hops jump jumps move moved moves moving
    play plays push pushes run runs slide slides step steps`),
  capture: splitWords('capture captures swap swaps take taken takes taking took'),
  castling: splitWords('castle castles castling'),
  promotion: splitWords('become becomes'),
  check: splitWords('check checks'),
  checkmate: splitWords('checkmate mate win wins'),
};

/**
 * Every word that a generated line may hold. Directions ("left", "back") and words that introduce
 * a further move ("then", "or", "if") are omitted, because no rule could verify what they claim.
 */
export const ALLOWED_WORDS: ReadonlySet<string> = new Set([
  ...Object.values(SPOKEN_PIECE_NAMES),
  ...Object.values(MOVE_WORDS).flat(),
  ...splitWords(`
    a again all also always an and any are ask at attack attacked attacks away be because before
    best better big board both box brave brilliant by can can't cannot careful carefully clever
    danger did do does even every everyone fair find first for found free friend from game get gets
    give gives good great guard guarded guards happy has have he help helps her here him hooray how
    i idea in is it it's its just keep keeps let's little look looking looks lovely make makes more
    my nice no nobody now of on one out piece pieces protect protects put puts really remember
    safe safely safer safety save saved saves see she smaller so something square stay stays strong
    super team that that's the their them there they think thinking this time to too trouble two
    very was watch way we well what why with wonderful wow yes you your`),
]);

/** Unkind, frightening or prying text, including phrases that are made only of allowed words. */
export const BLOCKED_PHRASES: readonly string[] = [
  ...splitWords(`
    address bad blood dead die dumb hate hurt idiot kill loser name password photo secret silly
    stupid terrible ugly useless wrong`),
  'attack you',
  'attacks you',
  'come with',
  'get you',
  'go away',
  'no good',
  'not clever',
  'not good',
  'not very',
  'not your friend',
  'take you',
  'takes you',
  'watch you',
  'you are in danger',
  'you are in trouble',
  'you are not',
  "you can't",
  'you cannot',
  'you did not',
];
