import { getKingRegion, hasBareKing } from '../../chess/kingRegion';
import { applyMove } from '../../chess/rules';
import { parseUciMove } from '../../chess/uci';
import type { BoardInputMode, BoardMarks } from '../../types/board';
import type { LiveGame } from '../../types/liveGame';
import { getStopQuestionMarks, getStopRevealMarks } from '../stopMarks';
import { findOpenStop, getStopFen } from './stopPosition';

interface LiveGameBoard {
  fen: string;
  marks: BoardMarks;
  inputMode: BoardInputMode;
}

export function getLiveGameBoard(game: LiveGame): LiveGameBoard {
  const { turn } = game;
  const stop = findOpenStop(game);
  if (stop && (turn.phase === 'awaitingThreatTap' || turn.phase === 'showingThreat')) {
    const fen = getStopFen(stop);
    return turn.phase === 'awaitingThreatTap'
      ? { fen, marks: getStopQuestionMarks(stop, fen), inputMode: 'tap' }
      : { fen, marks: getStopRevealMarks(stop, fen), inputMode: 'none' };
  }

  const pendingMove = turn.phase === 'analyzingMove' ? turn.pendingMove : null;
  const fen = pendingMove ? applyMove(game.fen, pendingMove).fenAfter : game.fen;
  const lastMove = pendingMove ?? game.moves.at(-1)?.uci;
  const hasRegion = turn.phase !== 'finished' && hasBareKing(fen, 'b');
  return {
    fen,
    marks: {
      lastMove: lastMove ? parseUciMove(lastMove) : null,
      regionSquares: hasRegion ? getKingRegion(fen, 'b') : [],
    },
    inputMode: turn.phase === 'awaitingMove' ? 'move' : 'none',
  };
}
