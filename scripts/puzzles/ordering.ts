import { parsePlacement } from '../../src/chess/fen';
import { parseUciMove } from '../../src/chess/uci';
import { getKingDistance } from '../../src/engine/geometry';
import { getSquareCode } from '../../src/engine/notation';
import type { Puzzle } from '../../src/types/puzzle';
import type { PuzzleDraft, PuzzleGroup } from './PuzzleGroup';

const PLY_WEIGHT = 20;
const PIECE_WEIGHT = 3;

export interface FilledGroup {
  group: PuzzleGroup;
  drafts: PuzzleDraft[];
}

/** Longer solutions, fuller boards and longer lines of attack are harder to see. */
function estimateDifficulty(draft: PuzzleDraft): number {
  const { from, to } = 'attacks' in draft ? draft.attacks[0] : parseUciMove(draft.solution[0]);
  const moveNumber = Number(draft.fen.split(' ')[5]);
  return (
    PLY_WEIGHT * draft.solution.length +
    PIECE_WEIGHT * (parsePlacement(draft.fen).size + moveNumber) +
    getKingDistance(getSquareCode(from), getSquareCode(to))
  );
}

/** Numbers the puzzles of one tier, the easiest first. */
export function orderTier(filledGroups: readonly FilledGroup[]): Puzzle[] {
  return filledGroups
    .flatMap(({ group, drafts }) =>
      drafts
        .sort((first, second) => estimateDifficulty(first) - estimateDifficulty(second))
        .map((draft, index) => ({
          group,
          draft,
          rank: (group.stage ?? 0) + index / drafts.length,
        })),
    )
    .sort((first, second) => first.rank - second.rank)
    .map(({ group: { tier, bigIdeaId }, draft }, index) => {
      const id = `${draft.type}-${tier}-${String(index + 1).padStart(2, '0')}`;
      return { id, tier, bigIdeaId, ...draft };
    });
}
