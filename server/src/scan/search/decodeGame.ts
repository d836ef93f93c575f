import { type EncodedMove, MOVE_SQUARES_MASK } from '../../../../src/engine/encoding';
import { appendMove, GameTree } from './GameTree';
import { calculatePosteriors, type Hypothesis, traceBestPath } from './lattice';
import type { CandidateMove } from './listCandidateMoves';
import type { ScoredCell } from './scoreCells';
import { searchGame } from './searchGame';

export interface DecodedMove {
  candidate: CandidateMove;
  /** Null for a move that was not written down. */
  cellIndex: number | null;
  /** The probability of this move in this cell, over all the games that the search kept. */
  posterior: number;
  /** The other legal moves, likeliest first. */
  alternatives: EncodedMove[];
}

function getAssignmentKey(cellIndex: number | null, { move }: CandidateMove): string {
  return `${cellIndex}:${move & MOVE_SQUARES_MASK}`;
}

function sumPosteriorsByAssignment(beams: Hypothesis[][]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const [{ cellIndex, candidate }, posterior] of calculatePosteriors(beams)) {
    if (candidate) {
      const key = getAssignmentKey(cellIndex, candidate);
      sums.set(key, (sums.get(key) ?? 0) + posterior);
    }
  }
  return sums;
}

/** Returns the likeliest legal game. It may stop short of the end of `confirmedMoves`. */
export function decodeGame(
  cells: ScoredCell[],
  confirmedMoves: EncodedMove[],
  beamWidth: number,
): DecodedMove[] {
  const beams = searchGame(cells, confirmedMoves, beamWidth);
  const posteriors = sumPosteriorsByAssignment(beams);
  const tree = new GameTree();
  let game = tree.root;

  return traceBestPath(beams[beams.length - 1][0]).flatMap(({ candidate, cellIndex }) => {
    if (!candidate) {
      return [];
    }
    const getPosterior = (move: CandidateMove): number =>
      posteriors.get(getAssignmentKey(cellIndex, move)) ?? 0;
    const scoreLocally = (move: CandidateMove): number =>
      move.priorScore + (cellIndex === null ? 0 : cells[cellIndex].scoreMove(move));
    const alternatives = tree
      .listMoves(game)
      .filter(({ move }) => move !== candidate.move)
      .sort((first, second) => scoreLocally(second) - scoreLocally(first))
      .map(({ move }) => move);
    game = appendMove(game, candidate.move);
    return [{ candidate, cellIndex, posterior: getPosterior(candidate), alternatives }];
  });
}
