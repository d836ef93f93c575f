import { parsePlacement } from '../../chess/fen';
import { parseUciMove } from '../../chess/uci';
import type { BoardMarks, MovePreview } from '../../types/board';
import type { UciMove } from '../../types/chess';
import type { Stop } from '../../types/game';
import { findCurrentStop, type ReplayState } from './replayState';

function createThreatPreview(fen: string, move: UciMove): MovePreview | null {
  const { from, to } = parseUciMove(move);
  const piece = parsePlacement(fen).get(from);
  return piece ? { from, to, piece, tone: 'threat' } : null;
}

function isMissedChance({ kind }: Stop): boolean {
  return kind === 'missedCapture' || kind === 'missedMate';
}

/** A missed chance gets no marks, because they would give the answer away. */
function getMistakeMarks(stop: Stop, fenAfterMistake: string): BoardMarks {
  const { kind, answerSquares, attacks, bestReply } = stop;
  if (isMissedChance(stop)) {
    return {};
  }
  const isOpposingPiece = kind === 'promotionThreat' || kind === 'stalemate';
  return {
    arrows: attacks.map((attack) => ({ ...attack, kind: 'threat' })),
    glowSquares: answerSquares,
    threatenedSquares: isOpposingPiece ? [] : answerSquares,
    movePreview:
      kind === 'tacticalThreat' && bestReply
        ? createThreatPreview(fenAfterMistake, bestReply)
        : null,
  };
}

function getQuestionMarks(stop: Stop, tryCount: number): BoardMarks {
  const { from, to } = parseUciMove(stop.attemptedMove);
  const ringSquares = isMissedChance(stop) && tryCount > 0 ? stop.answerSquares : [];
  // A preview would hide the piece that the mistake captured.
  return parsePlacement(stop.fen).has(to)
    ? { ringSquares, arrows: [{ from, to, kind: 'path' }] }
    : { ringSquares, movePreview: createThreatPreview(stop.fen, stop.attemptedMove) };
}

export function getReplayMarks(state: ReplayState): BoardMarks {
  const { fen, lastMove } = state.position;
  const stop = findCurrentStop(state);
  if (stop && state.phase === 'showingMistake') {
    return { lastMove, ...getMistakeMarks(stop, fen) };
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
