import type {
  CatchKingPuzzle,
  CheckStopPuzzle,
  EvenBetterPuzzle,
  MateHuntPuzzle,
  OpeningPuzzle,
  RescuePuzzle,
  TrickPuzzle,
} from '../../src/types/puzzle';

// Fixed positions, so that tests of the runner survive a new run of the generator.
const BASE_FIELDS = { id: 'example', tier: 1, bigIdeaId: 'hangingPiece' } as const;

/** The rook on d8 attacks the bishop. The rook on a1 can guard her; the pawn cannot help. */
export const RESCUE_EXAMPLE: RescuePuzzle = {
  ...BASE_FIELDS,
  type: 'rescue',
  fen: '3r4/8/8/8/3B4/8/7P/R7 w - - 0 1',
  solution: ['d4e3'],
  acceptedMoves: [
    'd4e3',
    'd4e5',
    'd4f6',
    'd4g7',
    'd4c3',
    'd4b2',
    'd4c5',
    'd4b6',
    'd4a7',
    'd4f2',
    'd4g1',
    'a1d1',
    'a1a4',
  ],
  distractorMove: 'd4h8',
  motif: 'escape',
  answerSquares: ['d4'],
  attacks: [{ from: 'd8', to: 'd4' }],
};

export const MATE_HUNT_EXAMPLE: MateHuntPuzzle = {
  ...BASE_FIELDS,
  type: 'mateHunt',
  fen: '4k3/R7/8/8/8/8/7R/K7 w - - 0 1',
  solution: ['h2h8'],
  acceptedMoves: ['h2h8'],
  distractorMove: 'h2e2',
  movesToMate: 1,
};

/** The knight forks both rooks. */
export const CHECK_STOP_EXAMPLE: CheckStopPuzzle = {
  ...BASE_FIELDS,
  type: 'checkStop',
  fen: '8/8/8/8/3n4/7B/8/R3R3 b - - 0 1',
  solution: ['d4c2'],
  answerSquares: ['a1', 'e1'],
  attacks: [
    { from: 'c2', to: 'a1' },
    { from: 'c2', to: 'e1' },
  ],
  distractorSquare: 'h3',
};

export const OPENING_EXAMPLE: OpeningPuzzle = {
  ...BASE_FIELDS,
  type: 'opening',
  fen: 'rnbqkbnr/pppp1ppp/8/4p3/4P3/8/PPPP1PPP/RNBQKBNR w KQkq - 0 2',
  solution: ['g1f3', 'b8c6', 'b1c3'],
  acceptedMoves: ['g1f3'],
  variations: ['g1f3 b8c6 b1c3'],
  distractorMove: 'a2a4',
  tasks: ['knight', 'knight'],
};

/** The rooks confine the king to the rectangle from c6 to h8. */
export const CATCH_KING_EXAMPLE: CatchKingPuzzle = {
  ...BASE_FIELDS,
  type: 'catchKing',
  fen: '8/8/4k3/R7/8/8/1R6/K7 w - - 0 1',
  solution: ['b2b6'],
  acceptedMoves: ['b2b6'],
  distractorMove: 'a5e5',
};

export const TRICK_EXAMPLE: TrickPuzzle = {
  ...BASE_FIELDS,
  type: 'trick',
  fen: 'r3k3/7p/8/3N4/8/8/7P/6K1 w - - 0 1',
  solution: ['d5c7', 'e8d7', 'c7a8'],
  acceptedMoves: ['d5c7'],
  variations: ['d5c7 e8d7 c7a8'],
  distractorMove: 'd5f6',
  goal: 'attack',
  motif: 'fork',
  targetSquares: ['a8', 'e8'],
};

/** The knight can take a pawn or a rook. */
export const EVEN_BETTER_EXAMPLE: EvenBetterPuzzle = {
  ...BASE_FIELDS,
  type: 'evenBetter',
  fen: '7k/6pp/1r6/3N4/5p2/7P/5PP1/6K1 w - - 0 1',
  solution: ['d5b6'],
  acceptedMoves: ['d5b6'],
  distractorMove: 'd5f4',
  motif: 'capture',
  baselineMove: 'd5f4',
};
