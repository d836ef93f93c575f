import type { EncodedMove } from '../encoding';
import type { SearchRequest, SearchResult } from '../Engine';
import { generateLegalMoves } from '../legalMoves';
import { convertToUci } from '../notation';
import { countPliesToMate, INFINITE_SCORE_CP } from '../scores';
import { SearchContext } from './SearchContext';
import type { SearchFrame } from './SearchFrame';
import { SlicedSearch, type SliceCallback } from './SlicedSearch';
import { EXACT_BOUND, type TranspositionTable } from './TranspositionTable';

const ASPIRATION_MIN_DEPTH = 5;
const ASPIRATION_MARGIN_CP = 35;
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

/**
 * Searches one ply deeper than `previous`. A narrow (aspiration) window around the previous score
 * cuts off more; the full window follows only when the new score falls outside it.
 */
async function searchNextDepth(
  search: SlicedSearch,
  root: SearchFrame,
  previous: Iteration,
): Promise<Iteration> {
  const depth = previous.depth + 1;
  const isInsideWindow =
    depth >= ASPIRATION_MIN_DEPTH &&
    (await search.searchRoot(
      depth,
      previous.score - ASPIRATION_MARGIN_CP,
      previous.score + ASPIRATION_MARGIN_CP,
    )) &&
    root.bound === EXACT_BOUND;
  const isComplete =
    isInsideWindow || (await search.searchRoot(depth, -INFINITE_SCORE_CP, INFINITE_SCORE_CP));
  const { score, principalVariation } = root;
  if (isComplete) {
    return { depth, score, principalVariation };
  }
  // An unfinished iteration counts only when it has found a move that beats the previous best.
  const hasNewBestMove =
    principalVariation.length > 0 && principalVariation[0] !== previous.principalVariation[0];
  return hasNewBestMove && root.bound === EXACT_BOUND
    ? { depth: previous.depth, score, principalVariation }
    : previous;
}

/**
 * Searches to depth 1, then 2, and so on, so that a result is ready whenever the nodes run out and
 * each iteration orders the moves of the next. Awaits `onSliceEnd` after the last slice too, so
 * that consecutive searches never merge into one long task.
 */
export async function searchIteratively(
  request: SearchRequest,
  table: TranspositionTable,
  onSliceEnd: SliceCallback,
): Promise<SearchResult> {
  validateLimits(request);
  table.clearEntries();
  const context = new SearchContext(request, table);
  const search = new SlicedSearch(context, onSliceEnd);
  const maxDepth = Math.min(request.maxDepth, MAX_DEPTH);

  let best = evaluateRoot(context);
  while (best.depth < maxDepth && context.nodeCount < context.maxNodes && !isConclusive(best)) {
    best = await searchNextDepth(search, context.frames[0], best);
  }
  await search.endSlice();

  const principalVariation = best.principalVariation.map(convertToUci);
  return {
    bestMove: principalVariation[0] ?? null,
    scoreCp: best.score,
    depth: best.depth,
    nodeCount: context.nodeCount,
    principalVariation,
  };
}
