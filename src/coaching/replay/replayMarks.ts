import { parsePlacement } from '../../chess/fen';
import { parseUciMove } from '../../chess/uci';
import type { BoardMarks } from '../../types/board';
import type { Stop } from '../../types/game';
import { isMissedOpportunity } from '../isMissedOpportunity';
import { getStopRevealMarks } from '../stopMarks';
import { findCurrentStop, type ReplayState } from './replayState';

function getQuestionMarks(stop: Stop, tryCount: number): BoardMarks {
  const { from, to } = parseUciMove(stop.attemptedMove);
  const placement = parsePlacement(stop.fen);
  const piece = placement.get(from);
  const ringSquares = isMissedOpportunity(stop.kind) && tryCount > 0 ? stop.answerSquares : [];
  // A preview would hide the piece that the mistake captured.
  return piece && !placement.has(to)
    ? { ringSquares, movePreview: { from, to, piece, tone: 'threat' } }
    : { ringSquares, arrows: [{ from, to, kind: 'path' }] };
}

export function getReplayMarks(state: ReplayState): BoardMarks {
  const { fen, lastMove } = state.position;
  const stop = findCurrentStop(state);
  if (stop && state.phase === 'showingMistake') {
    // Marking a missed opportunity would give the answer away.
    return isMissedOpportunity(stop.kind) ? { lastMove } : getStopRevealMarks(stop, fen);
  }
  if (stop && state.phase === 'awaitingTry') {
    return getQuestionMarks(stop, state.tryCount);
  }
  const showsHighlight = state.phase === 'finished' && state.plan.highlightPly !== null;
  if (lastMove && (state.phase === 'revealing' || state.phase === 'explaining' || showsHighlight)) {
    const { from, to } = lastMove;
    return {
      lastMove,
      arrows: [{ from, to, kind: 'suggestion' }],
      glowSquares: showsHighlight ? [to] : [],
    };
  }
  return { lastMove };
}
