import type { Engine } from '../../engine/Engine';
import type { BigIdeaId } from '../../types/curriculum';
import type { Game, Stop } from '../../types/game';
import { assessMoveRisk } from '../assessMoveRisk';
import { tagBigIdea } from '../tagBigIdea';
import { sortByFixedRanking } from './chooseStops';
import { createScreeningEngine } from './createScreeningEngine';
import type { MoveFacts } from './moveFacts';

export interface AnalysisOptions {
  engine: Engine;
  currentBigIdeaId: BigIdeaId;
  createUuid: () => string;
  /** Receives the finished fraction of the analysis, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal?: AbortSignal;
}

/** One more than a replay shows, which leaves the language model a choice. */
const MAX_STOP_COUNT = 4;
const MAX_CONFIRMATION_COUNT = 6;
const SCREENING_PROGRESS_FRACTION = 0.4;

const UNTRIED_OUTCOME = {
  childFirstTapCorrect: false,
  childSolved: false,
  hintsUsed: 0,
  completed: false,
};

async function assessPly(
  game: Game,
  moves: readonly MoveFacts[],
  ply: number,
  { engine, currentBigIdeaId, createUuid, signal }: AnalysisOptions,
): Promise<Stop | null> {
  const { fenBefore: fen, uci: move } = moves[ply - 1];
  const risk = await assessMoveRisk(engine, fen, move, { signal });
  if (!risk) {
    return null;
  }
  const previousMove = ply > 1 ? moves[ply - 2].uci : null;
  return {
    ...risk,
    ...UNTRIED_OUTCOME,
    id: createUuid(),
    gameId: game.id,
    ply,
    fen,
    attemptedMove: move,
    bigIdeaId: tagBigIdea({ fen, move, risk, previousMove, currentBigIdeaId }),
    createdAt: game.playedAt,
  };
}

/** Between beginners, a danger or a chance often goes unnoticed for several moves. */
function isRepeatedMistake(stop: Stop, previousStop: Stop | null): boolean {
  return (
    stop.bestMove === previousStop?.bestMove ||
    (stop.kind === previousStop?.kind && stop.answerSquares[0] === previousStop.answerSquares[0])
  );
}

/** Applies the risk rule to each of the child's moves. */
export async function assessEveryMove(
  game: Game,
  moves: readonly MoveFacts[],
  options: AnalysisOptions,
): Promise<Stop[]> {
  const stops: Stop[] = [];
  let previousStop: Stop | null = null;
  for (let ply = game.childColor === 'w' ? 1 : 2; ply <= moves.length; ply += 2) {
    const stop = await assessPly(game, moves, ply, options);
    if (stop && !isRepeatedMistake(stop, previousStop)) {
      stops.push(stop);
    }
    previousStop = stop;
    options.onProgress(ply / moves.length);
  }
  return stops;
}

/**
 * Finds the main mistakes of a game that was played elsewhere, in game order. Shallow searches
 * screen every move, and full searches confirm only the highest-ranked candidates.
 */
export async function findGameStops(
  game: Game,
  moves: readonly MoveFacts[],
  options: AnalysisOptions,
): Promise<Stop[]> {
  const { engine, currentBigIdeaId, onProgress } = options;
  const screenedStops = await assessEveryMove(game, moves, {
    ...options,
    engine: createScreeningEngine(engine),
    onProgress: (fraction) => onProgress(fraction * SCREENING_PROGRESS_FRACTION),
  });
  const candidates = sortByFixedRanking(screenedStops, currentBigIdeaId).slice(
    0,
    MAX_CONFIRMATION_COUNT,
  );

  const stops: Stop[] = [];
  for (const [index, { ply }] of candidates.entries()) {
    const stop = stops.length < MAX_STOP_COUNT ? await assessPly(game, moves, ply, options) : null;
    if (stop) {
      stops.push(stop);
    }
    const confirmedFraction = (index + 1) / candidates.length;
    onProgress(SCREENING_PROGRESS_FRACTION + (1 - SCREENING_PROGRESS_FRACTION) * confirmedFraction);
  }
  return stops.sort((first, second) => first.ply - second.ply);
}
