import type { EncodedMove } from '../encoding';
import type { SearchRequest, SearchResult } from '../Engine';
import { generateLegalMoves } from '../legalMoves';
import { convertToUci } from '../notation';
import { countPliesToMate, INFINITE_SCORE_CP } from '../scores';
import * as alphaBeta from './alphaBeta';
import { MAX_QUIESCENCE_NODES } from './quiescence';
import { SearchContext } from './SearchContext';
import type { TranspositionTable } from './TranspositionTable';

const { runSearchStep } = alphaBeta;

export const MAX_SLICE_NODES = 1000;
/** A slice's last step may be a whole quiescence search. */
const SLICE_TARGET_NODES = MAX_SLICE_NODES - MAX_QUIESCENCE_NODES;
const MAX_DEPTH = 64;
/** Reductions can hide a faster mate, so the search goes this much deeper than the mate it found. */
const MATE_CONFIRMATION_PLIES = 3;

interface Iteration {
  depth: number;
  score: number;
  principalVariation: readonly EncodedMove[];
}

function validateLimits({ maxDepth, maxNodes = Infinity }: SearchRequest): void {
  if (!(maxDepth >= 1)) {
    throw new RangeError(`maxDepth must be at least 1, received ${maxDepth}`);
  }
  if (!(maxNodes >= 1)) {
    throw new RangeError(`maxNodes must be at least 1, received ${maxNodes}`);
  }
}

/** Returns the result that stands when there is no move, or no budget to complete depth 1. */
function evaluateRoot(context: SearchContext): Iteration {
  const moves = generateLegalMoves(context.position);
  const score =
    moves.length > 0 ? context.evaluator.evaluatePosition() : context.evaluateFinalPosition(0);
  return { depth: 0, score, principalVariation: moves.slice(0, 1) };
}

function isConclusive({ depth, score, principalVariation }: Iteration): boolean {
  return (
    principalVariation.length === 0 ||
    depth >= countPliesToMate(Math.abs(score)) + MATE_CONFIRMATION_PLIES
  );
}

/** Returns the ply at which to resume, or -1 when the root has finished. */
function runSteps(context: SearchContext, startPly: number, nodeLimit: number): number {
  let ply = startPly;
  while (ply >= 0 && context.nodeCount < nodeLimit) {
    ply = runSearchStep(context, ply);
  }
  return ply;
}

/**
 * Searches to depth 1, then 2, and so on, so that a result is ready whenever the nodes run out and
 * each iteration orders the moves of the next. Awaits `pause` after every slice, the last included,
 * so that consecutive searches never merge into one long task.
 */
export async function searchIteratively(
  request: SearchRequest,
  table: TranspositionTable,
  pause: (sliceNodeCount: number) => Promise<void>,
): Promise<SearchResult> {
  validateLimits(request);
  table.clearEntries();
  const context = new SearchContext(request, table);
  const {
    maxNodes,
    frames: [root],
  } = context;
  const maxDepth = Math.min(request.maxDepth, MAX_DEPTH);
  let sliceStart = 0;

  /** Returns false when the nodes run out first. */
  async function completeIteration(depth: number): Promise<boolean> {
    root.startNode(depth, -INFINITE_SCORE_CP, INFINITE_SCORE_CP);
    let ply = 0;
    while (ply >= 0 && context.nodeCount < maxNodes) {
      if (context.nodeCount - sliceStart >= SLICE_TARGET_NODES) {
        await pause(context.nodeCount - sliceStart);
        sliceStart = context.nodeCount;
      }
      ply = runSteps(context, ply, Math.min(sliceStart + SLICE_TARGET_NODES, maxNodes));
    }
    return ply < 0;
  }

  let best = evaluateRoot(context);
  while (best.depth < maxDepth && context.nodeCount < maxNodes && !isConclusive(best)) {
    const isComplete = await completeIteration(best.depth + 1);
    const { score, principalVariation } = root;
    // An unfinished iteration counts only when it has found a move that beats the previous best.
    const hasNewBestMove =
      principalVariation.length > 0 && root.bestMove !== best.principalVariation[0];
    if (isComplete || hasNewBestMove) {
      best = { depth: isComplete ? root.depth : best.depth, score, principalVariation };
    }
  }
  await pause(context.nodeCount - sliceStart);

  const principalVariation = best.principalVariation.map(convertToUci);
  return {
    bestMove: principalVariation[0] ?? null,
    scoreCp: best.score,
    depth: best.depth,
    nodeCount: context.nodeCount,
    principalVariation,
  };
}
