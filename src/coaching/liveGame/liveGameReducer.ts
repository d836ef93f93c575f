import { parsePlacement } from '../../chess/fen';
import { parseUciMove } from '../../chess/uci';
import type { Square, UciMove } from '../../types/chess';
import type { MoveRisk, Stop } from '../../types/game';
import type { GoodThinking, LiveGame, WrongTap } from '../../types/liveGame';
import { detectGoodThinking } from '../detectGoodThinking';
import { tagBigIdea } from '../tagBigIdea';
import { commitMove } from './commitMove';
import { findOpenStop, getStopFen, GLOW_WRONG_TAP_COUNT } from './stopPosition';
import { isMissedOpportunity } from '../isMissedOpportunity';

interface MoveAssessment {
  fen: string;
  move: UciMove;
  risk: MoveRisk | null;
  /** Used when the assessment opens a stop. */
  stopId: string;
  assessedAt: string;
}

export type LiveGameEvent =
  | { type: 'moveAttempted'; move: UciMove }
  | ({ type: 'moveAssessed' } & MoveAssessment)
  | { type: 'squareTapped'; square: Square }
  | { type: 'threatShown' }
  | { type: 'opponentMoved'; fen: string; move: UciMove }
  | { type: 'resigned'; result: 'loss' | 'unfinished' };

const MAX_HINT_COUNT = 3;
/** Two moves by each side, so that praise comes at most every third move. */
const PRAISE_COOLDOWN_PLY_COUNT = 4;

function updateStop(game: LiveGame, stop: Stop, changes: Partial<Stop>): LiveGame {
  return {
    ...game,
    stops: game.stops.map((other) => (other === stop ? { ...stop, ...changes } : other)),
  };
}

/** A recapture only completes a trade, so it wins no material. */
function isRecapture({ moves }: LiveGame, move: UciMove): boolean {
  const lastMove = moves.at(-1);
  return lastMove?.captured ? parseUciMove(lastMove.uci).to === parseUciMove(move).to : false;
}

function findPraise(game: LiveGame, move: UciMove): GoodThinking | undefined {
  const hasRecentPraise = game.moves
    .slice(-PRAISE_COOLDOWN_PLY_COUNT)
    .some((playedMove) => playedMove.goodThinking);
  return hasRecentPraise || isRecapture(game, move)
    ? undefined
    : (detectGoodThinking(game.fen, move) ?? undefined);
}

/** The risk rule knows only checkmate, so a move that wins a small game can look risky to it. */
function isWinningMove(game: LiveGame, move: UciMove): boolean {
  const { turn } = commitMove(game, move);
  return turn.phase === 'finished' && turn.outcome.result === 'win';
}

function openStop(
  game: LiveGame,
  { fen, move, stopId, assessedAt }: MoveAssessment,
  risk: MoveRisk,
): LiveGame {
  const previousMove = game.moves.at(-1)?.uci ?? null;
  const stop: Stop = {
    ...risk,
    id: stopId,
    gameId: game.id,
    ply: game.moves.length + 1,
    fen,
    attemptedMove: move,
    bigIdeaId: tagBigIdea({ fen, move, risk, previousMove, currentBigIdeaId: game.bigIdeaId }),
    childFirstTapCorrect: false,
    childSolved: false,
    hintsUsed: 0,
    completed: false,
    createdAt: assessedAt,
  };
  return {
    ...game,
    stops: [...game.stops, stop],
    turn: { phase: 'awaitingThreatTap', lastWrongTap: null, wrongTapCount: 0 },
  };
}

function applyAssessment(game: LiveGame, assessment: MoveAssessment): LiveGame {
  const { move } = assessment;
  const risk = assessment.risk && !isWinningMove(game, move) ? assessment.risk : null;
  const stop = findOpenStop(game);
  if (stop) {
    // A turn has at most one stop: the replacement move stands even when it is risky.
    const childSolved = !risk && stop.hintsUsed < GLOW_WRONG_TAP_COUNT;
    return commitMove(updateStop(game, stop, { completed: true, childSolved }), move);
  }
  return risk ? openStop(game, assessment, risk) : commitMove(game, move, findPraise(game, move));
}

/** Returns null for an empty square. */
function classifyWrongTap(stop: Stop, square: Square): WrongTap | null {
  const placement = parsePlacement(getStopFen(stop));
  const piece = placement.get(square);
  if (!piece) {
    return null;
  }
  const isAttacker =
    stop.attacks.some(({ from }) => from === square) || stop.bestReply?.startsWith(square);
  if (isAttacker && !isMissedOpportunity(stop.kind)) {
    return 'attacker';
  }
  return piece.color === placement.get(stop.answerSquares[0])?.color ? 'other' : 'wrongColor';
}

function applyTap(
  game: LiveGame,
  stop: Stop,
  previousWrongTapCount: number,
  square: Square,
): LiveGame {
  if (stop.answerSquares.includes(square)) {
    return {
      ...updateStop(game, stop, { childFirstTapCorrect: previousWrongTapCount === 0 }),
      turn: { phase: 'showingThreat' },
    };
  }
  const lastWrongTap = classifyWrongTap(stop, square);
  if (!lastWrongTap) {
    return game;
  }
  const wrongTapCount = previousWrongTapCount + 1;
  return {
    ...updateStop(game, stop, { hintsUsed: Math.min(wrongTapCount, MAX_HINT_COUNT) }),
    turn: { phase: 'awaitingThreatTap', lastWrongTap, wrongTapCount },
  };
}

/** Ignores an event that does not fit the phase, and a search result for another position or move. */
export function reduceLiveGame(game: LiveGame, event: LiveGameEvent): LiveGame {
  const { turn } = game;
  switch (event.type) {
    case 'moveAttempted':
      return turn.phase === 'awaitingMove'
        ? { ...game, turn: { phase: 'analyzingMove', pendingMove: event.move } }
        : game;
    case 'moveAssessed':
      return turn.phase === 'analyzingMove' &&
        event.fen === game.fen &&
        event.move === turn.pendingMove
        ? applyAssessment(game, event)
        : game;
    case 'squareTapped': {
      const stop = findOpenStop(game);
      return turn.phase === 'awaitingThreatTap' && stop
        ? applyTap(game, stop, turn.wrongTapCount, event.square)
        : game;
    }
    case 'threatShown':
      return turn.phase === 'showingThreat' ? { ...game, turn: { phase: 'awaitingMove' } } : game;
    case 'opponentMoved':
      return turn.phase === 'awaitingOpponent' && event.fen === game.fen
        ? commitMove(game, event.move)
        : game;
    case 'resigned':
      return turn.phase === 'finished'
        ? game
        : {
            ...game,
            turn: { phase: 'finished', outcome: { result: event.result, ending: 'resignation' } },
          };
  }
}
