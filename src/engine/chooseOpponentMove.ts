import { pickElement, pickInteger, type RandomNumberGenerator } from '../random/random';
import type { UciMove } from '../types/chess';
import type { Engine } from './Engine';
import { generateLegalMoves } from './legalMoves';
import { getLevelSettings } from './levels';
import { listConcedingMoves } from './listConcedingMoves';
import { convertToUci } from './notation';
import { parseFen } from './positionFen';

const MAX_NOISE_SEED = 2 ** 31 - 1;
/** A game without kings holds so little material that the full noise would drown every capture. */
const KINGLESS_NOISE_SCALE = 0.15;

interface OpponentMoveRequest {
  fen: string;
  /** 1-10. */
  level: number;
  random: RandomNumberGenerator;
  signal?: AbortSignal;
}

/** Rejects with a RangeError when the side to move has no legal move. */
export async function chooseOpponentMove(
  engine: Engine,
  { fen, level, random, signal }: OpponentMoveRequest,
): Promise<UciMove> {
  const { randomMoveProbability, concedesLostGames, noiseCp, ...searchLimits } =
    getLevelSettings(level);
  const position = parseFen(fen);
  const legalMoves = generateLegalMoves(position);
  if (legalMoves.length === 0) {
    throw new RangeError(`fen must have a legal move, received ${fen}`);
  }
  if (legalMoves.length === 1 || random() < randomMoveProbability) {
    return convertToUci(pickElement(random, legalMoves));
  }
  const concedingMoves = concedesLostGames ? listConcedingMoves(position) : [];
  if (concedingMoves.length > 0) {
    return convertToUci(pickElement(random, concedingMoves));
  }
  const result = await engine.searchPosition({
    fen,
    ...searchLimits,
    noiseCp: position.board.hasBothKings() ? noiseCp : noiseCp * KINGLESS_NOISE_SCALE,
    noiseSeed: pickInteger(random, 0, MAX_NOISE_SEED),
    signal,
  });
  return result.principalVariation[0];
}
