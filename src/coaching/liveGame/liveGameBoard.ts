import { parsePlacement } from '../../chess/fen';
import { getKingRegion, hasBareKing } from '../../chess/kingRegion';
import { applyMove, listKingAttacks } from '../../chess/rules';
import { listAdjacentSquares } from '../../chess/squares';
import { parseUciMove } from '../../chess/uci';
import type { BoardArrow, BoardMarks, MovePreview } from '../../types/board';
import type { SquarePair } from '../../types/chess';
import type { Stop } from '../../types/game';
import type { LiveGame } from '../../types/liveGame';
import { findOpenStop, getStopFen, GLOW_WRONG_TAP_COUNT } from './stopPosition';
import { isMissedOpportunity } from '../isMissedOpportunity';

interface LiveGameBoard {
  fen: string;
  marks: BoardMarks;
  inputMode: 'move' | 'tap' | 'none';
}

function getReplyPreview(stop: Stop, fen: string): MovePreview | null {
  if (!stop.bestReply) {
    return null;
  }
  const { from, to, color, piece } = applyMove(fen, stop.bestReply);
  return { from, to, piece: { color, type: piece }, tone: 'threat' };
}

/** Shows the reply arriving and the check that it gives. Returns null for a reply that is no check. */
function getCheckingReplyMarks(stop: Stop, fen: string): BoardMarks | null {
  const checks = stop.bestReply ? listKingAttacks(applyMove(fen, stop.bestReply).fenAfter) : [];
  return checks.length > 0
    ? { movePreview: getReplyPreview(stop, fen), arrows: checks.map(convertToThreatArrow) }
    : null;
}

function convertToThreatArrow({ from, to }: SquarePair): BoardArrow {
  return { from, to, kind: 'threat' };
}

function getQuestionMarks(stop: Stop, fen: string): BoardMarks {
  return {
    isDimmed: true,
    movePreview: stop.kind === 'tacticalThreat' ? getReplyPreview(stop, fen) : null,
    glowSquares: stop.hintsUsed >= GLOW_WRONG_TAP_COUNT ? stop.answerSquares : [],
  };
}

export function getRevealMarks(stop: Stop, fen: string): BoardMarks {
  const { answerSquares, attacks } = stop;
  const placement = parsePlacement(fen);
  const { movePreview } = getQuestionMarks(stop, fen);
  const attackerSquares = [...attacks, ...(movePreview ? [movePreview] : [])].map(
    ({ from }) => from,
  );
  return {
    isDimmed: true,
    movePreview,
    glowSquares: answerSquares,
    threatenedSquares: stop.kind === 'promotionThreat' ? [] : answerSquares,
    spotlightSquares: [...answerSquares, ...attackerSquares],
    arrows: attacks.map(convertToThreatArrow),
    ringSquares: isMissedOpportunity(stop.kind) ? answerSquares : [],
    crossedSquares:
      stop.kind === 'stalemate'
        ? listAdjacentSquares(answerSquares[0]).filter((square) => !placement.has(square))
        : [],
    ...(stop.kind === 'mateThreat' && getCheckingReplyMarks(stop, fen)),
  };
}

export function getLiveGameBoard(game: LiveGame): LiveGameBoard {
  const { turn } = game;
  const stop = findOpenStop(game);
  if (stop && (turn.phase === 'awaitingThreatTap' || turn.phase === 'showingThreat')) {
    const fen = getStopFen(stop);
    return turn.phase === 'awaitingThreatTap'
      ? { fen, marks: getQuestionMarks(stop, fen), inputMode: 'tap' }
      : { fen, marks: getRevealMarks(stop, fen), inputMode: 'none' };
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
