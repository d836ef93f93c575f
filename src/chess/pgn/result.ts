import type { Color } from '../../types/chess';
import type { GameResult } from '../../types/game';
import { getSideToMove } from '../fen';
import { getPositionStatus } from '../rules';

export type PgnResult = '1-0' | '0-1' | '1/2-1/2' | '*';

/** Returns `*` for any text that is not a result. */
export function parseResult(text: string): PgnResult {
  if (/^(1\/2|0?\.5)/.test(text)) {
    return '1/2-1/2';
  }
  if (/^1\D+0$/.test(text)) {
    return '1-0';
  }
  return /^0\D+1$/.test(text) ? '0-1' : '*';
}

/** Returns `*` unless `fen` is checkmate or stalemate. */
export function getResultOnBoard(fen: string): PgnResult {
  const status = getPositionStatus(fen);
  if (status === 'checkmate') {
    return getSideToMove(fen) === 'w' ? '0-1' : '1-0';
  }
  return status === 'stalemate' ? '1/2-1/2' : '*';
}

export function convertToGameResult(result: PgnResult, childColor: Color): GameResult {
  if (result === '*') {
    return 'unfinished';
  }
  if (result === '1/2-1/2') {
    return 'draw';
  }
  return (result === '1-0') === (childColor === 'w') ? 'win' : 'loss';
}
