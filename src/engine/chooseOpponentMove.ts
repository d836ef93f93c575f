import { pickElement, pickInteger, type RandomNumberGenerator } from '../random/random';
import type { UciMove } from '../types/chess';
import type { Engine } from './Engine';
import { generateLegalMoves } from './legalMoves';
import { getLevelSettings } from './levels';
import { convertToUci } from './notation';
import { parseFen } from './positionFen';

const MAX_NOISE_SEED = 2 ** 31 - 1;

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
  const { randomMoveChance, ...searchSettings } = getLevelSettings(level);
  const legalMoves = generateLegalMoves(parseFen(fen));
  if (legalMoves.length === 0) {
    throw new RangeError(`fen must have a legal move, received ${fen}`);
  }
  if (legalMoves.length === 1 || random() < randomMoveChance) {
    return convertToUci(pickElement(random, legalMoves));
  }
  const noiseSeed = pickInteger(random, 0, MAX_NOISE_SEED);
  const result = await engine.searchPosition({ fen, ...searchSettings, noiseSeed, signal });
  return result.principalVariation[0];
}
