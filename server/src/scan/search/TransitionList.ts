import type { Transition } from './lattice';

/** A path this far below the best one is dropped. */
const MAX_SCORE_GAP = 18;
/** Leaves room for transitions that merge into one hypothesis. */
const CAPACITY_PER_HYPOTHESIS = 1.3;

/** Collects the transitions that can still enter a beam of the given width. */
export class TransitionList {
  bestScore = -Infinity;
  private minScore = -Infinity;
  private readonly transitions: Transition[] = [];
  private readonly capacity: number;

  constructor(readonly beamWidth: number) {
    this.capacity = Math.ceil(CAPACITY_PER_HYPOTHESIS * beamWidth);
  }

  acceptsScore(score: number): boolean {
    return score > this.minScore;
  }

  addTransition(transition: Transition): void {
    if (!this.acceptsScore(transition.score)) {
      return;
    }
    this.transitions.push(transition);
    this.bestScore = Math.max(this.bestScore, transition.score);
    this.minScore = Math.max(this.minScore, transition.score - MAX_SCORE_GAP);
    if (this.transitions.length >= 2 * this.capacity) {
      const [bestDropped] = this.sortTransitions().splice(this.capacity);
      this.minScore = Math.max(this.minScore, bestDropped.score);
    }
  }

  /** Returns the transitions, best first. */
  sortTransitions(): Transition[] {
    return this.transitions.sort((first, second) => second.score - first.score);
  }
}
