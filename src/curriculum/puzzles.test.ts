import { validateFen } from 'chess.js';
import { getGainValue } from '../../dev/testing/getGainValue';
import { playPuzzleMoves, playRevealedMoves } from '../../dev/testing/playPuzzleMoves';
import { getPatternKey } from '../../scripts/puzzles/patternKey';
import {
  findKingSquare,
  getSideToMove,
  listOccupiedSquares,
  parsePlacement,
  setSideToMove,
} from '../chess/fen';
import { getOppositeColor } from '../chess/pieces';
import { findCheckedKing, getPositionStatus, loadPosition } from '../chess/rules';
import { parseUciMove } from '../chess/uci';
import { findEndangeredSquares } from '../coaching/findEndangeredSquares';
import { calculateMoveGain } from '../games/answers/calculateMoveGain';
import { checkPuzzleTap } from '../games/checkStop';
import { listOpenTasks } from '../games/opening';
import { checkPuzzleMove, createPuzzlePosition } from '../games/puzzleRules';
import { PUZZLE_TIERS, PUZZLE_TYPES } from '../types/curriculum';
import type { MovePuzzle, Puzzle, PuzzlePosition } from '../types/puzzle';
import { listTierPuzzles, PUZZLES } from './puzzles';

const PIECE_LIMITS = { 1: 5, 2: 8, 3: 14, 4: 32 };
const movePuzzles = PUZZLES.filter((puzzle) => puzzle.type !== 'checkStop');
const checkStopPuzzles = PUZZLES.filter((puzzle) => puzzle.type === 'checkStop');

function listFailingIds<Member extends Puzzle>(
  puzzles: readonly Member[],
  isValid: (puzzle: Member) => boolean,
) {
  return puzzles.filter((puzzle) => !isValid(puzzle)).map(({ id }) => id);
}

function listLines(puzzle: MovePuzzle) {
  return (puzzle.variations ?? puzzle.acceptedMoves).map((variation) => variation.split(' '));
}

function listFinalPositions(puzzle: MovePuzzle) {
  return listLines(puzzle)
    .map((line) => line.filter((_, ply) => ply % 2 === 0))
    .map((childMoves) => playPuzzleMoves(puzzle, childMoves));
}

function getFinalGainValue({ turns }: PuzzlePosition) {
  const { fenBefore, move } = turns[turns.length - 1];
  return getGainValue(calculateMoveGain(fenBefore, move));
}

function haveSameMembers(first: readonly string[], second: readonly string[]) {
  return first.length === second.length && first.every((member) => second.includes(member));
}

describe('the set', () => {
  test('numbers 25 puzzles in each tier of each type', () => {
    const numbers = Array.from({ length: 25 }, (_, index) => String(index + 1).padStart(2, '0'));
    const expectedIds = PUZZLE_TYPES.flatMap((type) =>
      PUZZLE_TIERS.flatMap((tier) => numbers.map((number) => `${type}-${tier}-${number}`)),
    );

    expect(PUZZLES.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('has no two boards that differ only by a reflection or a translation', () => {
    const patternKeys = new Set(PUZZLES.map(({ fen }) => getPatternKey(fen)));

    expect(patternKeys.size).toBe(PUZZLES.length);
  });

  test("keeps every board but the openings within its tier's piece limit", () => {
    const puzzles = PUZZLES.filter(
      (puzzle) =>
        puzzle.type !== 'opening' && !(puzzle.type === 'trick' && puzzle.motif === 'scholarsMate'),
    );

    const failingIds = listFailingIds(
      puzzles,
      ({ fen, tier }) => parsePlacement(fen).size <= PIECE_LIMITS[tier],
    );

    expect(failingIds).toEqual([]);
  });

  test.each([
    ['rescue', 1, 'rbq'],
    ['checkStop', 1, 'rbqn'],
    ['evenBetter', 1, 'rbqnp'],
    ['checkStop', 2, 'rbqnp'],
    ['rescue', 2, 'rbqnp'],
    ['evenBetter', 2, 'rbqnp'],
  ] as const)(
    'limits %s tier %i, played before check is taught, to the pieces %s',
    (type, tier, symbols) => {
      const puzzles = listTierPuzzles(type, tier);

      const failingIds = listFailingIds(puzzles, ({ fen }) =>
        [...parsePlacement(fen).values()].every((piece) => symbols.includes(piece.type)),
      );

      expect(failingIds).toEqual([]);
    },
  );
});

describe('legality according to chess.js', () => {
  test('every board with kings is a valid position', () => {
    const puzzles = PUZZLES.filter(
      ({ fen }) => findKingSquare(fen, 'w') ?? findKingSquare(fen, 'b'),
    );

    const failingIds = listFailingIds(puzzles, ({ fen }) => {
      const fenAfterPass = setSideToMove(fen, getOppositeColor(getSideToMove(fen)));
      return validateFen(fen).ok && findCheckedKing(fenAfterPass) === null;
    });

    expect(failingIds).toEqual([]);
  });

  test('every solution is legal and needs neither en passant nor promotion', () => {
    const failingIds = listFailingIds(PUZZLES, ({ fen, solution }) => {
      const game = loadPosition(fen);
      return solution
        .map((move) => game.move(parseUciMove(move)))
        .every((move) => !move.isEnPassant() && !move.isPromotion());
    });

    expect(failingIds).toEqual([]);
  });

  test('a mate in one accepts as many moves as there are mates', () => {
    const puzzles = movePuzzles.filter(
      (puzzle) => puzzle.type === 'mateHunt' && puzzle.movesToMate === 1,
    );

    const failingIds = listFailingIds(puzzles, ({ fen, acceptedMoves }) => {
      const mates = loadPosition(fen)
        .moves()
        .filter((san) => san.endsWith('#'));
      return mates.length === acceptedMoves.length;
    });

    expect(failingIds).toEqual([]);
  });
});

describe('play through the checkers', () => {
  test('the revealed moves solve each puzzle along its solution', () => {
    const failingIds = listFailingIds(movePuzzles, (puzzle) => {
      const moves = playRevealedMoves(puzzle).turns.flatMap(({ move, reply }) => [move, reply]);
      return moves.join(' ').trim() === puzzle.solution.join(' ');
    });

    expect(failingIds).toEqual([]);
  });

  test('every accepted move is accepted', () => {
    const failingIds = listFailingIds(movePuzzles, (puzzle) =>
      puzzle.acceptedMoves.every(
        (move) => checkPuzzleMove(puzzle, createPuzzlePosition(puzzle), move).status !== 'missed',
      ),
    );

    expect(failingIds).toEqual([]);
  });

  test('every distractor move is a miss', () => {
    const failingIds = listFailingIds(
      movePuzzles,
      (puzzle) =>
        checkPuzzleMove(puzzle, createPuzzlePosition(puzzle), puzzle.distractorMove).status ===
        'missed',
    );

    expect(failingIds).toEqual([]);
  });

  test('every distractor square is a miss', () => {
    const failingIds = listFailingIds(
      checkStopPuzzles,
      (puzzle) =>
        checkPuzzleTap(puzzle, createPuzzlePosition(puzzle), puzzle.distractorSquare)?.status ===
        'missed',
    );

    expect(failingIds).toEqual([]);
  });
});

describe('the goal of each game', () => {
  test('the answer squares are exactly the endangered pieces', () => {
    const puzzles = PUZZLES.filter((puzzle) => 'answerSquares' in puzzle);

    const failingIds = listFailingIds(puzzles, (puzzle) => {
      const { fen } = createPuzzlePosition(puzzle);
      const squares = [findCheckedKing(fen), ...findEndangeredSquares(fen, 'w')];
      return haveSameMembers(
        squares.filter((square) => square !== null),
        puzzle.answerSquares,
      );
    });

    expect(failingIds).toEqual([]);
  });

  test('Check stop leaves at least two pieces safe', () => {
    const failingIds = listFailingIds(
      checkStopPuzzles,
      ({ fen, answerSquares }) => listOccupiedSquares(fen, 'w').length - answerSquares.length >= 2,
    );

    expect(failingIds).toEqual([]);
  });

  test('every Mate Hunt line ends in checkmate', () => {
    const puzzles = PUZZLES.filter((puzzle) => puzzle.type === 'mateHunt');

    const failingIds = listFailingIds(puzzles, (puzzle) =>
      listFinalPositions(puzzle).every(({ fen }) => getPositionStatus(fen) === 'checkmate'),
    );

    expect(failingIds).toEqual([]);
  });

  test('every Openings line completes all tasks', () => {
    const puzzles = PUZZLES.filter((puzzle) => puzzle.type === 'opening');

    const failingIds = listFailingIds(puzzles, (puzzle) =>
      listFinalPositions(puzzle).every((position) => listOpenTasks(puzzle, position).length === 0),
    );

    expect(failingIds).toEqual([]);
  });

  test('every Trick School attack wins two points', () => {
    const puzzles = movePuzzles.filter(
      (puzzle) => puzzle.type === 'trick' && puzzle.goal === 'attack',
    );

    const failingIds = listFailingIds(puzzles, (puzzle) =>
      listFinalPositions(puzzle).every((position) => getFinalGainValue(position) >= 2),
    );

    expect(failingIds).toEqual([]);
  });

  test('every Even Better line beats the baseline by two points or mates', () => {
    const puzzles = PUZZLES.filter((puzzle) => puzzle.type === 'evenBetter');

    const failingIds = listFailingIds(puzzles, (puzzle) => {
      const minValue = getGainValue(calculateMoveGain(puzzle.fen, puzzle.baselineMove)) + 2;
      return listFinalPositions(puzzle).every(
        (position) => getFinalGainValue(position) >= minValue,
      );
    });

    expect(failingIds).toEqual([]);
  });
});
