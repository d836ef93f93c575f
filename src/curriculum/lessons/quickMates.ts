import type { Lesson } from '../../types/lesson';

export const QUICK_MATES_LESSON = {
  steps: [
    {
      id: 'quickMates.weakPawn',
      kind: 'tap',
      fen: 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1',
      answerSquares: ['f2'],
      hintSquares: ['d2', 'e2', 'f2'],
      prompt: 'One of your pawns has only the king to guard him. Which one?',
      hint: 'Three pawns touch your king. Which one does not touch your queen?',
      praise: 'That is the weak pawn. Keep an eye on him!',
    },
    {
      id: 'quickMates.findAttackers',
      kind: 'tap',
      fen: 'rnbqk1nr/pppp1ppp/8/2b1p3/2B1P3/2N5/PPPP1PPP/R1BQK1NR b KQkq - 0 1',
      introMove: 'd8h4',
      promptMarks: { threatenedSquares: ['f2'] },
      answerSquares: ['h4', 'c5'],
      hintSquares: ['e3', 'g3'],
      answerAttacks: [
        { from: 'h4', to: 'f2' },
        { from: 'c5', to: 'f2' },
      ],
      prompt: 'Two pieces attack your weak pawn. Can you tap them both?',
      hint: 'Look slantwise from the pawn, both ways. Who is there?',
      praise: 'The queen and the bishop! They are planning checkmate.',
    },
    {
      id: 'quickMates.defend',
      kind: 'move',
      fen: 'rnb1k1nr/pppp1ppp/8/2b1p3/2B1P2q/2N5/PPPP1PPP/R1BQK1NR w KQkq - 0 1',
      promptMarks: {
        arrows: [
          { from: 'h4', to: 'f2', kind: 'threat' },
          { from: 'c5', to: 'f2', kind: 'threat' },
        ],
      },
      acceptedMoves: ['d1e2', 'd1f3', 'g2g3', 'g1h3', 'd2d4'],
      prompt: 'Is my king safe? Guard your weak pawn, or block an arrow.',
      hint: 'Your weak pawn needs one more guard. How can your queen help?',
      praise: 'You stopped their checkmate!',
    },
    {
      id: 'quickMates.backRank',
      kind: 'move',
      fen: 'r5k1/5ppp/8/8/8/1R6/5PPP/6K1 b - - 0 1',
      introMove: 'a8d8',
      promptMarks: { arrows: [{ from: 'd8', to: 'd1', kind: 'path' }] },
      acceptedMoves: ['h2h3', 'h2h4', 'g2g3', 'g2g4', 'f2f3', 'f2f4'],
      prompt: 'Their rook is coming, and your king is shut in! Which pawn opens a door?',
      hint: 'Three pawns make his wall. Which one will you move?',
      praise: 'Now your king has a way out!',
    },
  ],
  summary: 'You kept your king safe from quick tricks!',
} as const satisfies Lesson;
