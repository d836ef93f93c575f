import { getMateMarks } from '../../chess/boardMarks';
import { parsePlacement } from '../../chess/fen';
import { MATERIAL_VALUES } from '../../chess/pieces';
import { parseUciMove } from '../../chess/uci';
import type { SpeechLineId } from '../../curriculum/speechLines';
import type { PuzzleCue } from '../../types/miniGame';
import type { MoveGain, PuzzlePosition } from '../../types/puzzle';
import { calculateMoveGain } from '../answers/calculateMoveGain';

const SPOKEN_VALUES = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;

function calculateWhiteLead(fen: string): number {
  return [...parsePlacement(fen).values()].reduce(
    (lead, { color, type }) => lead + (color === 'w' ? 1 : -1) * MATERIAL_VALUES[type],
    0,
  );
}

/** Returns what White has won over all the turns of a solved puzzle, or null while it is unsolved. */
export function calculateSolutionGain({ turns }: PuzzlePosition): MoveGain | null {
  const lastTurn = turns.at(-1);
  if (!lastTurn || lastTurn.reply !== null) {
    return null;
  }
  const gain = calculateMoveGain(lastTurn.fenBefore, lastTurn.move);
  const earlierGain =
    calculateWhiteLead(lastTurn.fenBefore) - calculateWhiteLead(turns[0].fenBefore);
  return gain?.kind === 'capture' ? { ...gain, netValue: gain.netValue + earlierGain } : gain;
}

/** Names and shows the gain of the solved `position`, and then speaks `praiseLineId`. */
export function getGainCue(position: PuzzlePosition, praiseLineId: SpeechLineId): PuzzleCue {
  const gain = calculateSolutionGain(position);
  if (gain?.kind !== 'capture') {
    return { lineIds: ['puzzle.matePrize', praiseLineId], marks: getMateMarks(position.fen) };
  }
  const spokenValue = SPOKEN_VALUES.find((value) => value === gain.netValue) ?? 'many';
  const square = parseUciMove(position.turns[position.turns.length - 1].move).to;
  return {
    lineIds: [`puzzle.berries.${spokenValue}`, praiseLineId],
    marks: { highlightedSquares: [square], valueMarks: [{ square, count: gain.netValue }] },
  };
}
