import { parsePlacement } from '../../chess/fen';
import type { SpeechLineId } from '../../curriculum/speechLines';
import type { Stop, StopKind } from '../../types/game';
import type { WrongTap } from '../../types/liveGame';
import { getStopFen, GLOW_WRONG_TAP_COUNT } from './stopPosition';

const QUESTION_SUBJECTS = {
  hangingPiece: 'ownPiece',
  mateThreat: 'ownPiece',
  tacticalThreat: 'ownPiece',
  promotionThreat: 'promotion',
  missedCapture: 'opponentPiece',
  missedMate: 'opponentPiece',
  stalemate: 'stalemate',
} as const satisfies Record<StopKind, string>;

export function getQuestionLineId(stop: Stop, isShort: boolean): SpeechLineId {
  const lineId = `stop.question.${QUESTION_SUBJECTS[stop.kind]}` as const;
  return isShort ? `${lineId}.short` : lineId;
}

/** Hints get more specific with each wrong tap, and never name the move. */
export function getHintLineId(stop: Stop, wrongTap: WrongTap): SpeechLineId {
  if (stop.hintsUsed > GLOW_WRONG_TAP_COUNT) {
    return 'stop.hint.glow';
  }
  if (wrongTap === 'attacker') {
    return 'stop.hint.attacker';
  }
  if (stop.hintsUsed === GLOW_WRONG_TAP_COUNT) {
    return `stop.hint.${stop.kind}.specific`;
  }
  if (wrongTap === 'wrongColor') {
    return QUESTION_SUBJECTS[stop.kind] === 'ownPiece'
      ? 'stop.hint.lookAtOwnPieces'
      : 'stop.hint.lookAtOpponentPieces';
  }
  return `stop.hint.${stop.kind}.general`;
}

/** Returns the question that follows the undo. */
export function getRetryLineId(stop: Stop): SpeechLineId {
  if (stop.kind !== 'hangingPiece' && stop.kind !== 'mateThreat') {
    return `stop.retry.${stop.kind}`;
  }
  const threatenedPiece = parsePlacement(getStopFen(stop)).get(stop.answerSquares[0]);
  return `stop.retry.protect.${threatenedPiece?.type ?? 'k'}`;
}
