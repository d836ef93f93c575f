import { distance } from 'fastest-levenshtein';
import { matchMoves } from '../chess/pgn/matchMoves';
import { type AppliedMove, loadPosition } from '../chess/rules';
import type { ReviewMove } from './scanReview';

const SUGGESTION_COUNT = 3;

/** Children often omit the marks for capture, check and promotion. */
function removeOptionalMarks(moveText: string): string {
  return moveText.replace(/[x+#=]/g, '');
}

function listSanBySimilarity(fen: string, moveText: string): string[] {
  const measureDistance = (san: string): number =>
    distance(san, moveText) + distance(removeOptionalMarks(san), removeOptionalMarks(moveText));
  return loadPosition(fen)
    .moves()
    .sort((first, second) => measureDistance(first) - measureDistance(second));
}

/**
 * Returns the likeliest legal moves for a cell: what its text can mean, then the recognizer's
 * alternatives, then the moves that are spelled most like it.
 */
export function suggestMoves(
  fen: string,
  { text, detail }: Pick<ReviewMove, 'text' | 'detail'>,
): AppliedMove[] {
  const candidateTexts = [
    text,
    ...(detail?.alternatives ?? []),
    ...listSanBySimilarity(fen, text).slice(0, SUGGESTION_COUNT),
  ];
  const candidates = candidateTexts.flatMap((candidateText) => matchMoves(fen, candidateText));
  const movesByUci = new Map(candidates.map((move) => [move.uci, move]));
  return [...movesByUci.values()].slice(0, SUGGESTION_COUNT);
}
