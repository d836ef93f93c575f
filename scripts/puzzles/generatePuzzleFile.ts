import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { assessMoveRisk } from '../../src/coaching/assessMoveRisk';
import type { Position } from '../../src/engine/Position';
import { createSeededRandom } from '../../src/random/random';
import { PUZZLE_TIERS, type PuzzleType } from '../../src/types/curriculum';
import { listDecisionPoints } from './answerLines';
import { cachedEngine } from './cachedEngine';
import { addCorrection, isExcluded, type Correction } from './corrections';
import { PUZZLE_GROUPS } from './groups/puzzleGroups';
import { orderTier, type FilledGroup } from './ordering';
import { getPatternKey } from './patternKey';
import type { PuzzleDraft, PuzzleGroup } from './PuzzleGroup';
import { hasStaleThreat } from './sampling/plausibility';
import { addsVariety } from './variety';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/curriculum/puzzles');
const MAX_BATCH_COUNT = 10_000;

type DraftReviewer = (draft: PuzzleDraft) => Promise<Correction[]>;
type DraftFilter = (draft: PuzzleDraft) => boolean;

/** Opening positions are exempt, because real moves reached them. */
function isPlausible(draft: PuzzleDraft, position: Position): boolean {
  const isOpening =
    draft.type === 'opening' || (draft.type === 'trick' && draft.motif === 'scholarsMate');
  return isOpening || !hasStaleThreat(position);
}

async function hasRiskyAnswer(draft: PuzzleDraft): Promise<boolean> {
  for (const { fen, acceptedMoves } of listDecisionPoints(draft)) {
    for (const move of acceptedMoves) {
      if (await assessMoveRisk(cachedEngine, fen, move)) {
        return true;
      }
    }
  }
  return false;
}

/** Composes again after each round of corrections, until the reviewer has none left. */
async function composeReviewedDraft(
  group: PuzzleGroup,
  position: Position,
  isNovel: DraftFilter,
  reviewDraft: DraftReviewer,
): Promise<PuzzleDraft | null> {
  const draft = await group.composePuzzle(position);
  if (!draft || isExcluded(draft.fen) || !isNovel(draft) || !isPlausible(draft, position)) {
    return null;
  }
  const corrections = await reviewDraft(draft);
  if (corrections.length > 0) {
    corrections.forEach(addCorrection);
    return composeReviewedDraft(group, position, isNovel, reviewDraft);
  }
  return (await hasRiskyAnswer(draft)) ? null : draft;
}

async function fillGroup(
  groupName: string,
  group: PuzzleGroup,
  patternKeys: Set<string>,
  reviewDraft: DraftReviewer,
): Promise<FilledGroup> {
  const drafts: PuzzleDraft[] = [];
  const isNovel: DraftFilter = (draft) =>
    !patternKeys.has(getPatternKey(draft.fen)) && addsVariety(draft, drafts, group);

  // Each batch has its own seed, so that a correction changes one puzzle and not all later ones.
  const firstSeed = createHash('sha256').update(groupName).digest().readUIntBE(0, 3);
  for (let seed = firstSeed; seed < firstSeed + MAX_BATCH_COUNT; seed += 1) {
    for (const position of group.samplePositions(createSeededRandom(seed), seed)) {
      const draft = await composeReviewedDraft(group, position, isNovel, reviewDraft);
      if (draft) {
        drafts.push(draft);
        patternKeys.add(getPatternKey(draft.fen));
        break;
      }
    }
    if (drafts.length === group.count) {
      console.log(`${groupName}: ${group.count} puzzles from ${seed - firstSeed + 1} batches`);
      return { group, drafts };
    }
  }
  throw new Error(
    `${groupName} needs ${group.count} puzzles, but ${MAX_BATCH_COUNT} batches gave ${drafts.length}`,
  );
}

/** Writes the puzzles of `type`, one a line. `reviewDraft` may overrule each before it is kept. */
export async function generatePuzzleFile(
  type: PuzzleType,
  reviewDraft: DraftReviewer = () => Promise.resolve([]),
): Promise<void> {
  const patternKeys = new Set<string>();
  const lines: string[] = [];
  for (const tier of PUZZLE_TIERS) {
    const groups = PUZZLE_GROUPS[type].filter((group) => group.tier === tier);
    const filledGroups: FilledGroup[] = [];
    for (const [index, group] of groups.entries()) {
      const groupName = `${type} tier ${tier} group ${index + 1}`;
      filledGroups.push(await fillGroup(groupName, group, patternKeys, reviewDraft));
    }
    lines.push(...orderTier(filledGroups).map((puzzle) => JSON.stringify(puzzle)));
  }
  await writeFile(path.join(OUTPUT_DIRECTORY, `${type}.json`), `[\n${lines.join(',\n')}\n]\n`);
}
