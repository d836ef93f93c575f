import { getAttackMarks } from '../../chess/boardMarks';
import { parsePlacement } from '../../chess/fen';
import { loadPosition } from '../../chess/rules';
import { parseUciMove } from '../../chess/uci';
import { pickLineVariant } from '../../curriculum/speechLines';
import type { SquarePair } from '../../types/chess';
import type { MiniGame } from '../../types/miniGame';
import type { TrickPuzzle } from '../../types/puzzle';
import { findCorrectMove } from '../puzzleRules';
import { calculateSolutionGain, getGainCue } from './solutionGain';

/** Returns White's attacks on pieces other than pawns that exist in `fenAfter` but not in `fenBefore`. */
function listNewAttacks(fenBefore: string, fenAfter: string): SquarePair[] {
  const positionBefore = loadPosition(fenBefore);
  const positionAfter = loadPosition(fenAfter);
  return [...parsePlacement(fenAfter)]
    .filter(([, { color, type }]) => color === 'b' && type !== 'p')
    .flatMap(([to]) => positionAfter.attackers(to, 'w').map((from) => ({ from, to })))
    .filter(({ from, to }) => !positionBefore.attackers(to, 'w').includes(from));
}

export const TRICK_GAME: MiniGame<TrickPuzzle> = {
  tileTone: 'orange',

  getQuestion({ motif }, { turns }) {
    return { lineIds: [`trick.question.${turns.length === 0 ? motif : 'capture'}`] };
  },

  getHint(puzzle, position) {
    if (position.turns.length === 0) {
      return {
        lineIds: [`trick.hint.${puzzle.goal}`],
        marks: { glowSquares: puzzle.targetSquares },
      };
    }
    const targetSquare = parseUciMove(findCorrectMove(puzzle, position)).to;
    return { lineIds: ['trick.hint.capture'], marks: { glowSquares: [targetSquare] } };
  },

  getPraise({ goal }, position, variantIndex) {
    const lineId = pickLineVariant(`trick.praise.${goal}`, variantIndex);
    return goal === 'attack' ? getGainCue(position, lineId) : { lineIds: [lineId] };
  },

  getCorrectMoveMarks(fenBefore, fenAfter) {
    return getAttackMarks(listNewAttacks(fenBefore, fenAfter));
  },

  getBanner({ goal }, position) {
    return goal === 'attack'
      ? { kind: 'gain', gain: calculateSolutionGain(position) }
      : { kind: 'kingSafety', isSafe: position.turns.length > 0 };
  },
};
