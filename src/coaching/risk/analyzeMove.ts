import { getPromotionType, NO_PIECE, type EncodedMove } from '../../engine/encoding';
import type { Engine } from '../../engine/Engine';
import { isMatingMove, parseLegalMove } from '../../engine/legalMoves';
import { inspectAfterMoves } from '../../engine/moveSequences';
import type { Position } from '../../engine/Position';
import { formatFen, parseFen } from '../../engine/positionFen';
import { convertReplyScore } from '../../engine/scores';
import type { UciMove } from '../../types/chess';
import type { Baseline } from '../searchBaseline';
import type { MoveAnalysis } from './MoveAnalysis';
import { REPLY_NODE_BUDGET, searchWithBudget } from './searchWithBudget';
import { parseVariation } from './variations';

function isWinningMove(position: Position, move: EncodedMove): boolean {
  return position.board.isPawnRace()
    ? getPromotionType(move) !== NO_PIECE
    : isMatingMove(position, move);
}

/**
 * Searches the opponent's reply to `uciMove` and compares the outcome with `baseline`. Returns null
 * without a search when no move can be better: it wins the game, or it is the baseline's best move,
 * as a forced move always is.
 */
export async function analyzeMove(
  engine: Engine,
  baseline: Baseline,
  uciMove: UciMove,
  signal?: AbortSignal,
): Promise<MoveAnalysis | null> {
  const positionBefore = parseFen(baseline.fen);
  const move = parseLegalMove(positionBefore, uciMove);
  if (uciMove === baseline.bestMove || isWinningMove(positionBefore, move)) {
    return null;
  }
  const fenAfter = inspectAfterMoves(positionBefore, [move], formatFen);
  const reply = await searchWithBudget(engine, fenAfter, REPLY_NODE_BUDGET, signal);
  const positionAfter = parseFen(fenAfter);
  const moveScoreCp = convertReplyScore(reply.scoreCp);
  return {
    positionBefore,
    positionAfter,
    move,
    bestVariation: parseVariation(positionBefore, baseline.principalVariation),
    replyVariation: parseVariation(positionAfter, reply.principalVariation),
    bestScoreCp: baseline.scoreCp,
    moveScoreCp,
    scoreDropCp: Math.max(0, baseline.scoreCp - moveScoreCp),
  };
}
