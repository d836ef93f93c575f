import type { Lesson } from '../../types/lesson';

export const CASTLING_LESSON = {
  steps: [
    {
      id: 'castling.clearPath',
      kind: 'move',
      fen: 'rnbqk1nr/pppp1ppp/8/2b1p3/2B1P3/8/PPPP1PPP/RNBQK1NR w KQkq - 0 1',
      promptMarks: { ringSquares: ['e1', 'h1'] },
      acceptedMoves: ['g1f3', 'g1e2', 'g1h3'],
      prompt: 'Your king wants to visit his nearest rook. Who must move out of the way?',
      hint: 'Look between the two rings. Where can that piece hop?',
      praise: 'The way is clear! Now for a special move.',
    },
    {
      id: 'castling.kingside',
      kind: 'move',
      fen: 'rnbqk1nr/pppp1ppp/8/2b1p3/2B1P3/5N2/PPPP1PPP/RNBQK2R b KQkq - 0 1',
      introMove: 'd7d6',
      promptMarks: { starSquares: ['g1'] },
      acceptedMoves: ['e1g1'],
      prompt: 'To castle, your king takes two steps. Can you move him to the star?',
      hint: 'Start with your king. Where is two steps towards his rook?',
      praise: 'You castled! The rook hopped over to keep him safe.',
    },
    {
      id: 'castling.queenside',
      kind: 'move',
      fen: 'r2qkb1r/ppp2ppp/2n1pn2/3p1b2/3P1B2/2N1P3/PPPQ1PPP/R3KBNR w KQkq - 0 1',
      acceptedMoves: ['e1c1'],
      prompt: 'Is my king safe? Castle on the side where the way is clear.',
      hint: 'Your king takes two steps again. Which rook can he see?',
      praise: 'You castled the long way! It works if neither has moved yet.',
    },
    {
      id: 'castling.forbidden',
      kind: 'tap',
      fen: 'rn1qkb1r/p1pp1ppp/bp2pn2/8/4P3/5NP1/PPPP1PBP/RNBQK2R w KQkq - 0 1',
      promptMarks: { crossedSquares: ['f1'] },
      answerSquares: ['a6'],
      hintSquares: ['e2', 'd3'],
      answerAttacks: [{ from: 'a6', to: 'f1' }],
      prompt: 'Your king may not castle through danger. Who attacks the cross?',
      hint: 'Look slantwise from the cross. Who is far away on that slope?',
      praise: 'The bishop! You may not castle out of check, or into it, either.',
    },
  ],
  summary: 'You can tuck your king up safely!',
} as const satisfies Lesson;
