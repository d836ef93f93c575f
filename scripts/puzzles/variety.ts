import { parsePlacement } from '../../src/chess/fen';
import { parseUciMove } from '../../src/chess/uci';
import type { GroupSettings, PuzzleDraft } from './PuzzleGroup';

/** Returns the types of the piece that attacks and of the piece that it wins, such as `nq`. */
function getPiecePair(draft: PuzzleDraft): string {
  const placement = parsePlacement(draft.fen);
  const moves = draft.solution.map(parseUciMove);
  const { from } = draft.type === 'rescue' ? draft.attacks[0] : moves[0];
  const { to } = 'attacks' in draft ? draft.attacks[0] : moves[moves.length - 1];
  return [from, to].map((square) => placement.get(square)?.type).join('');
}

/** Tells whether `draft` differs enough from the `earlierDrafts` of its group. */
export function addsVariety(
  draft: PuzzleDraft,
  earlierDrafts: readonly PuzzleDraft[],
  { maxPerPiecePair = Infinity, maxPerFirstMove = 1 }: GroupSettings,
): boolean {
  const countMatches = (getKey: (other: PuzzleDraft) => string): number =>
    earlierDrafts.filter((other) => getKey(other) === getKey(draft)).length;
  return (
    countMatches(getPiecePair) < maxPerPiecePair &&
    countMatches(({ solution }) => solution[0]) < maxPerFirstMove
  );
}
