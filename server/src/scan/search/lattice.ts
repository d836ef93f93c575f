import { appendMove, type GameNode, type GameTree } from './GameTree';
import type { CandidateMove } from './listCandidateMoves';

/**
 * - `match`: a move is in its cell.
 * - `swap`: a move is in the other cell of its row.
 * - `skip`: a cell holds no move.
 * - `insert`: a move was not written down.
 */
const TRANSITION_KINDS = ['match', 'swap', 'skip', 'insert'] as const;
type TransitionKind = (typeof TRANSITION_KINDS)[number];

export interface Transition {
  source: Hypothesis;
  kind: TransitionKind;
  candidate: CandidateMove | null;
  cellIndex: number | null;
  /** The log-probability of the whole path, up to and including this transition. */
  score: number;
}

/** A game that explains the cells so far. */
export interface Hypothesis {
  game: GameNode;
  lastKind: TransitionKind;
  score: number;
  /** Every way in which the search reached this position, best first. */
  transitions: Transition[];
}

/** Keeps the best `width` distinct results of `transitions`. Both lists are ordered best first. */
export function selectHypotheses(
  tree: GameTree,
  transitions: Transition[],
  width: number,
): Hypothesis[] {
  const hypotheses = new Map<number, Hypothesis>();
  for (const transition of transitions) {
    const { source, kind, candidate, score } = transition;
    const game = candidate ? appendMove(source.game, candidate.move) : source.game;
    const state = game.plyCount * TRANSITION_KINDS.length + TRANSITION_KINDS.indexOf(kind);
    const key = tree.getPositionHash(game) ^ state;
    const existing = hypotheses.get(key);
    if (existing) {
      existing.transitions.push(transition);
    } else if (hypotheses.size < width) {
      hypotheses.set(key, { game, lastKind: kind, score, transitions: [transition] });
    } else {
      break;
    }
  }
  return [...hypotheses.values()];
}

export function traceBestPath({ transitions }: Hypothesis): Transition[] {
  return transitions.length === 0 ? [] : [...traceBestPath(transitions[0].source), transitions[0]];
}

/** Flattens the distribution over paths, because scores are more extreme than error rates justify. */
const TEMPERATURE = 2;

function calculateShares(options: { score: number }[]): number[] {
  const weights = options.map(({ score }) => Math.exp((score - options[0].score) / TEMPERATURE));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / total);
}

/**
 * Returns the probability that the true game uses each transition, given all the cells.
 * `beams` holds every beam of the search, in the order of their creation.
 */
export function calculatePosteriors(beams: Hypothesis[][]): Map<Transition, number> {
  const finalBeam = beams[beams.length - 1];
  const probabilities = new Map(
    calculateShares(finalBeam).map((share, index) => [finalBeam[index], share]),
  );
  const posteriors = new Map<Transition, number>();
  for (const hypothesis of beams.flat().reverse()) {
    const probability = probabilities.get(hypothesis);
    if (probability) {
      calculateShares(hypothesis.transitions).forEach((share, index) => {
        const transition = hypothesis.transitions[index];
        posteriors.set(transition, probability * share);
        probabilities.set(
          transition.source,
          (probabilities.get(transition.source) ?? 0) + probability * share,
        );
      });
    }
  }
  return posteriors;
}
