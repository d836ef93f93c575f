import type { Engine } from '../../engine/Engine';
import type { UciMove } from '../../types/chess';
import type { BigIdeaId } from '../../types/curriculum';
import type { Game, MoveRisk, Stop } from '../../types/game';
import { assessMoveRisk } from '../assessMoveRisk';
import { measureMoveLoss } from '../measureMoveLoss';
import { tagBigIdea } from '../tagBigIdea';
import type { MoveFacts } from './moveFacts';

export interface AnalysisOptions {
  engine: Engine;
  currentBigIdeaId: BigIdeaId;
  createId: () => string;
  /** Receives the finished fraction of the game, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal?: AbortSignal;
}

const SCREENING_NODE_BUDGET = 2000;
const SCREENING_DROP_CP = 75;

const UNTRIED_OUTCOME = {
  childFirstTapCorrect: false,
  childSolved: false,
  hintsUsed: 0,
  completed: false,
};

/** A shallow search clears most moves, at a small part of the cost of `assessMoveRisk`. */
async function isSuspiciousMove(
  engine: Engine,
  fen: string,
  move: UciMove,
  signal?: AbortSignal,
): Promise<boolean> {
  const shallowEngine: Engine = {
    searchPosition: (request) =>
      engine.searchPosition({ ...request, maxNodes: SCREENING_NODE_BUDGET }),
  };
  const { scoreDropCp } = await measureMoveLoss(shallowEngine, fen, move, { signal });
  return scoreDropCp > SCREENING_DROP_CP;
}

/** Between beginners, a danger or a chance often goes unnoticed for several moves. */
function isSameOversight(risk: MoveRisk, previousRisk: MoveRisk | null): boolean {
  return (
    risk.bestMove === previousRisk?.bestMove ||
    (risk.kind === previousRisk?.kind && risk.answerSquares[0] === previousRisk.answerSquares[0])
  );
}

/** Applies the risk rule to each of the child's moves in a game that was played elsewhere. */
export async function findGameStops(
  game: Game,
  moves: readonly MoveFacts[],
  { engine, currentBigIdeaId, createId, onProgress, signal }: AnalysisOptions,
): Promise<Stop[]> {
  const stops: Stop[] = [];
  let previousRisk: MoveRisk | null = null;
  for (const [index, { color, fenBefore: fen, uci: move }] of moves.entries()) {
    if (color !== game.childColor) {
      continue;
    }
    const ply = index + 1;
    const isSuspicious = await isSuspiciousMove(engine, fen, move, signal);
    const risk = isSuspicious ? await assessMoveRisk(engine, fen, move, { signal }) : null;
    if (risk && !isSameOversight(risk, previousRisk)) {
      const previousMove = index > 0 ? moves[index - 1].uci : null;
      stops.push({
        ...risk,
        ...UNTRIED_OUTCOME,
        id: createId(),
        gameId: game.id,
        ply,
        fen,
        attemptedMove: move,
        bigIdeaId: tagBigIdea({ fen, move, risk, previousMove, currentBigIdeaId }),
        createdAt: game.playedAt,
      });
    }
    previousRisk = risk;
    onProgress(ply / moves.length);
  }
  return stops;
}
