import type { Lesson } from '../../types/lesson';

export const DEFENDERS_LESSON = {
  steps: [
    {
      id: 'defenders.undefended',
      kind: 'move',
      fen: '8/8/2n5/6p1/8/8/2R5/8 w - - 0 1',
      acceptedMoves: ['c2c6'],
      prompt: 'Their knight is all alone. How can you take him?',
      hint: 'Your rook slides straight. Who is at the end of his line?',
      praise: 'Nobody can take you back. That knight was free!',
    },
    {
      id: 'defenders.recapture',
      kind: 'move',
      fen: '8/8/4p3/3p4/8/8/6P1/3R4 w - - 0 1',
      promptMarks: { ringSquares: ['d5'] },
      acceptedMoves: ['d1d5'],
      followUpMoves: ['e6d5'],
      prompt: 'What happens if your rook takes this pawn? Try it and watch.',
      hint: 'We are only trying it out. Which pawn can your rook reach?',
      praise: 'Oh, a guard took your rook! That pawn was not free.',
    },
    {
      id: 'defenders.findDefender',
      kind: 'tap',
      fen: '1b6/7r/8/2p1n3/8/8/8/4R3 w - - 0 1',
      promptMarks: { arrows: [{ from: 'e1', to: 'e5', kind: 'path' }] },
      answerSquares: ['b8'],
      hintSquares: ['d6', 'c7'],
      answerAttacks: [{ from: 'b8', to: 'e5' }],
      prompt: 'Their knight has a guard. Who could take your rook back?',
      hint: 'Look slantwise from the knight. Who is watching over him?',
      praise: 'You found the guard, hiding far away!',
    },
    {
      id: 'defenders.choose',
      kind: 'move',
      fen: '8/2p5/3n4/8/3R2b1/8/8/8 w - - 0 1',
      acceptedMoves: ['d4g4'],
      prompt: 'Can I take it for free? Take the piece that has no guard.',
      hint: 'A pawn guards one of them. Who is all alone?',
      praise: 'You chose the free one, and your rook is safe!',
    },
  ],
  summary: 'You looked for guards before taking!',
} as const satisfies Lesson;
