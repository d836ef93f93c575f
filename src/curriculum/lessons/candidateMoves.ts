import type { Lesson } from '../../types/lesson';

export const CANDIDATE_MOVES_LESSON = {
  steps: [
    {
      id: 'candidateMoves.freePawn',
      kind: 'move',
      fen: '6k1/5pp1/7p/1p6/8/7P/5PP1/1R4K1 w - - 0 1',
      acceptedMoves: ['b1b5'],
      prompt: 'First, find a good move. What can your rook take for free?',
      hint: 'Look straight up from your rook. Who is all alone?',
      praise: 'One free berry. That is a good move!',
    },
    {
      id: 'candidateMoves.largerCapture',
      kind: 'move',
      fen: '6k1/5pp1/7p/1p2r3/8/6BP/5PP1/1R4K1 w - - 0 1',
      valueSquares: ['b5'],
      promptMarks: { arrows: [{ from: 'b1', to: 'b5', kind: 'suggestion' }] },
      acceptedMoves: ['g3e5'],
      prompt: 'You could take that pawn again. Is there something even better?',
      hint: 'Ask your other pieces, too. What can your bishop see?',
      praise: 'Five berries instead of one! You looked twice.',
    },
    {
      id: 'candidateMoves.mate',
      kind: 'move',
      fen: '6k1/5ppp/8/7q/8/6NP/5PP1/3R2K1 w - - 0 1',
      valueSquares: ['h5'],
      promptMarks: { arrows: [{ from: 'g3', to: 'h5', kind: 'suggestion' }] },
      acceptedMoves: ['d1d8'],
      prompt: 'Wow, you could take the queen! Is there something even better?',
      hint: 'Their king is shut in. Which check would win the game?',
      praise: 'Checkmate! That beats any pile of berries.',
    },
  ],
  summary: 'You looked twice and found better moves!',
} as const satisfies Lesson;
