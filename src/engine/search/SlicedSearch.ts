import * as alphaBeta from './alphaBeta';
import { MAX_QUIESCENCE_NODES } from './quiescence';
import type { SearchContext } from './SearchContext';

const { runSearchStep } = alphaBeta;

const MAX_SLICE_NODES = 1000;
/** A slice's last step may be a whole quiescence search. */
const SLICE_TARGET_NODES = MAX_SLICE_NODES - MAX_QUIESCENCE_NODES;

export type SliceCallback = (sliceNodeCount: number) => Promise<void>;

/** Returns the ply at which to resume, or -1 when the root has finished. */
function runSteps(context: SearchContext, startPly: number, nodeLimit: number): number {
  let ply = startPly;
  while (ply >= 0 && context.nodeCount < nodeLimit) {
    ply = runSearchStep(context, ply);
  }
  return ply;
}

/** Runs root searches in slices of at most MAX_SLICE_NODES, and awaits a callback after each. */
export class SlicedSearch {
  private readonly context: SearchContext;
  private readonly onSliceEnd: SliceCallback;
  private sliceStartNodeCount = 0;

  constructor(context: SearchContext, onSliceEnd: SliceCallback) {
    this.context = context;
    this.onSliceEnd = onSliceEnd;
  }

  /** Leaves the result in the root frame. Returns false when `maxNodes` is reached first. */
  async searchRoot(depth: number, alpha: number, beta: number): Promise<boolean> {
    const { context } = this;
    if (context.nodeCount >= context.maxNodes) {
      return false;
    }
    context.frames[0].startNode(depth, alpha, beta);
    let ply = 0;
    while (ply >= 0 && context.nodeCount < context.maxNodes) {
      if (context.nodeCount >= this.sliceStartNodeCount + SLICE_TARGET_NODES) {
        await this.endSlice();
      }
      const nodeLimit = Math.min(this.sliceStartNodeCount + SLICE_TARGET_NODES, context.maxNodes);
      ply = runSteps(context, ply, nodeLimit);
    }
    return ply < 0;
  }

  async endSlice(): Promise<void> {
    await this.onSliceEnd(this.context.nodeCount - this.sliceStartNodeCount);
    this.sliceStartNodeCount = this.context.nodeCount;
  }
}
