import type { EncodedMove } from '../../../../src/engine/encoding';
import { GameTree } from './GameTree';
import { type Hypothesis, selectHypotheses } from './lattice';
import type { CandidateMove } from './listCandidateMoves';
import type { ScoredCell } from './scoreCells';
import { TransitionList } from './TransitionList';

/** Penalties are negative log-probabilities. A run of one kind pays `start` once, then `repeat`. */
const PENALTIES = {
  skip: { start: 5, repeat: 0 },
  swap: { start: 7, repeat: 1.5 },
  insert: { start: 7, repeat: 1.5 },
};
/** For a move in the other color's column, as follows an omitted ply. */
const WRONG_COLUMN_PENALTY = 1.5;
/** Omitted moves are tried only where the best path loses this much on one cell. */
const MISFIT_SCORE_DROP = 7;
const MAX_CONSECUTIVE_INSERTIONS = 2;
const INSERTION_BEAM_WIDTH = 80;

function getPenalty(source: Hypothesis, kind: keyof typeof PENALTIES): number {
  return source.lastKind === kind ? PENALTIES[kind].repeat : PENALTIES[kind].start;
}

/** The cell in which the next move of `source` is sought. */
interface CellAssignment {
  source: Hypothesis;
  kind: 'match' | 'swap';
  cellIndex: number;
  penalty: number;
}

class BeamSearch {
  private readonly tree = new GameTree();
  private readonly beams: Hypothesis[][] = [];

  constructor(
    private readonly cells: ScoredCell[],
    private readonly confirmedMoves: EncodedMove[],
    private readonly width: number,
  ) {}

  searchCells(): Hypothesis[][] {
    let beam: Hypothesis[] = [
      { game: this.tree.root, lastKind: 'skip', score: 0, transitions: [] },
    ];
    this.cells.forEach((cell, cellIndex) => {
      const list = new TransitionList(this.width);
      this.consumeCell(beam, cellIndex, list);
      if (cell.text !== '' && list.bestScore < beam[0].score - MISFIT_SCORE_DROP) {
        for (let count = 0; count < MAX_CONSECUTIVE_INSERTIONS; count++) {
          beam = this.insertMove(beam);
          this.consumeCell(beam, cellIndex, list);
        }
      }
      beam = this.createBeam(list);
    });
    this.penalizeMissingMoves(beam);
    return this.beams;
  }

  /** Confirmed moves beyond the end of a game count as insertions. */
  private penalizeMissingMoves(beam: Hypothesis[]): void {
    for (const hypothesis of beam) {
      const missingCount = Math.max(0, this.confirmedMoves.length - hypothesis.game.plyCount);
      hypothesis.score -= missingCount * PENALTIES.insert.start;
    }
    beam.sort((first, second) => second.score - first.score);
  }

  private createBeam(list: TransitionList): Hypothesis[] {
    const beam = selectHypotheses(this.tree, list.sortTransitions(), list.beamWidth);
    this.beams.push(beam);
    return beam;
  }

  private listMoves({ game }: Hypothesis): CandidateMove[] {
    const candidates = this.tree.listMoves(game);
    if (game.plyCount >= this.confirmedMoves.length) {
      return candidates;
    }
    return candidates
      .filter(({ move }) => move === this.confirmedMoves[game.plyCount])
      .map((candidate) => ({ ...candidate, priorScore: 0 }));
  }

  private insertMove(beam: Hypothesis[]): Hypothesis[] {
    const list = new TransitionList(INSERTION_BEAM_WIDTH);
    for (const source of beam) {
      const baseScore = source.score - getPenalty(source, 'insert');
      if (source.lastKind !== 'swap' && list.acceptsScore(baseScore)) {
        for (const candidate of this.listMoves(source)) {
          const score = baseScore + candidate.priorScore;
          list.addTransition({ source, kind: 'insert', candidate, cellIndex: null, score });
        }
      }
    }
    return this.createBeam(list);
  }

  private consumeCell(beam: Hypothesis[], cellIndex: number, list: TransitionList): void {
    const isWhiteCell = cellIndex % 2 === 0;
    for (const source of beam) {
      if (!list.acceptsScore(source.score)) {
        return;
      }
      const candidates = this.listMoves(source);
      if (source.lastKind === 'swap' && !isWhiteCell) {
        this.addMoves(list, candidates, {
          source,
          kind: 'swap',
          cellIndex: cellIndex - 1,
          penalty: 0,
        });
        continue;
      }

      const isOwnColumn = source.game.plyCount % 2 === cellIndex % 2;
      const matchPenalty = isOwnColumn ? 0 : WRONG_COLUMN_PENALTY;
      this.addMoves(list, candidates, { source, kind: 'match', cellIndex, penalty: matchPenalty });
      if (isWhiteCell && isOwnColumn) {
        const penalty = getPenalty(source, 'swap');
        this.addMoves(list, candidates, {
          source,
          kind: 'swap',
          cellIndex: cellIndex + 1,
          penalty,
        });
      }
      const score = source.score + this.cells[cellIndex].skipScore - getPenalty(source, 'skip');
      list.addTransition({ source, kind: 'skip', candidate: null, cellIndex, score });
    }
  }

  private addMoves(
    list: TransitionList,
    candidates: CandidateMove[],
    { source, kind, cellIndex, penalty }: CellAssignment,
  ): void {
    for (const candidate of candidates) {
      const baseScore = source.score - penalty + candidate.priorScore;
      if (list.acceptsScore(baseScore)) {
        const score = baseScore + this.cells[cellIndex].scoreMove(candidate);
        list.addTransition({ source, kind, candidate, cellIndex, score });
      }
    }
  }
}

/**
 * A beam search for the legal games that best explain `cells` and agree with `confirmedMoves`.
 * Returns every beam in the order of creation: the last one holds the complete games.
 */
export function searchGame(
  cells: ScoredCell[],
  confirmedMoves: EncodedMove[],
  beamWidth: number,
): Hypothesis[][] {
  return new BeamSearch(cells, confirmedMoves, beamWidth).searchCells();
}
