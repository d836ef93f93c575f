import type { Lesson } from '../../types/lesson';

export const FORKS_LESSON = {
  steps: [
    {
      id: 'forks.findTargets',
      kind: 'tap',
      fen: 'r3k3/5p2/7b/3N4/8/8/8/6K1 w - - 0 1',
      introMove: 'd5c7',
      answerSquares: ['e8', 'a8'],
      hintSquares: ['b7', 'a7', 'd7', 'e7'],
      answerAttacks: [
        { from: 'c7', to: 'a8' },
        { from: 'c7', to: 'e8' },
      ],
      prompt: 'Can one piece attack two? Tap both pieces that your knight attacks.',
      hint: 'Count one, two, and turn. Who could he land on?',
      praise: 'Two at once! That is called a fork.',
    },
    {
      id: 'forks.pawn',
      kind: 'move',
      fen: '6k1/5ppp/8/2n1n3/8/8/3P2PP/5R1K w - - 0 1',
      acceptedMoves: ['d2d4'],
      answerAttacks: [
        { from: 'd4', to: 'c5' },
        { from: 'd4', to: 'e5' },
      ],
      prompt: 'Pawns can fork, too. Where can your pawn attack both knights?',
      hint: 'A pawn attacks both front corners. What if he takes two steps?',
      praise: 'A pawn fork! They cannot save both.',
    },
    {
      id: 'forks.knight',
      kind: 'move',
      fen: '6k1/5ppp/2q5/3N4/8/7P/5PP1/6K1 w - - 0 1',
      acceptedMoves: ['d5e7'],
      followUpMoves: ['g8f8', 'e7c6'],
      prompt: 'Where can your knight attack the king and the queen together?',
      hint: 'Look at every check. Which one attacks the queen as well?',
      praise: 'The king had to run, so you won the queen!',
    },
    {
      id: 'forks.safeSquare',
      kind: 'move',
      fen: 'r3k3/7r/8/b2N4/8/8/5PP1/3R2K1 w - - 0 1',
      promptMarks: { starSquares: ['c7', 'f6'] },
      acceptedMoves: ['d5f6'],
      followUpMoves: ['e8e7', 'f6h7'],
      prompt: 'Your knight can fork on two stars. Which one is safe?',
      hint: 'Their bishop is watching one star. Where can nobody take him?',
      praise: 'You picked the safe fork, and won a rook!',
    },
  ],
  summary: 'You attacked two pieces at once!',
} as const satisfies Lesson;
