import { parseUciMove } from '../../chess/uci';
import { listUnfoundSquares } from '../../games/checkStop';
import { findCorrectMove } from '../../games/puzzleRules';
import { getMiniGame } from '../../games/registry';
import type { PlayablePuzzle, PuzzleCue, PuzzleMarks } from '../../types/miniGame';
import type { PuzzlePosition } from '../../types/puzzle';
import type { HelpLevel, PuzzleProgress } from './puzzleState';

function getRevealCue(puzzle: PlayablePuzzle, position: PuzzlePosition): PuzzleCue {
  if (
    puzzle.type === 'checkStop' ||
    (puzzle.type === 'rescue' && position.foundSquares.length === 0)
  ) {
    const [square] = listUnfoundSquares(puzzle, position);
    return {
      lineIds: ['puzzle.reveal.tap'],
      marks: { glowSquares: [square], pointerSquare: square },
    };
  }
  const move = findCorrectMove(puzzle, position);
  const { from, to } = parseUciMove(move);
  return {
    lineIds: ['puzzle.reveal.move'],
    marks: { arrows: [{ from, to, kind: 'suggestion' }], defaultSquare: from, starSquares: [to] },
  };
}

/** Returns the question, hint or reveal that asks for the next answer in `position`. */
export function getPromptCue(
  { puzzle, position }: PuzzleProgress,
  helpLevel: HelpLevel,
): PuzzleCue {
  const game = getMiniGame(puzzle.type);
  const question = game.getQuestion(puzzle, position);
  if (helpLevel === 'none') {
    return question;
  }
  const { lineIds, marks } = (helpLevel === 'hint' ? game.getHint : getRevealCue)(puzzle, position);
  return { lineIds, marks: { ...question.marks, ...marks }, pose: 'encouraging' };
}

export function getPuzzleMarks({ puzzle, position, board, cue }: PuzzleProgress): PuzzleMarks {
  return {
    lastMove: board.lastMove,
    ...getMiniGame(puzzle.type).getBaseMarks?.(puzzle, position, board.fen),
    ...cue.marks,
  };
}
