import type { Lesson } from '../../types/lesson';

export const DEVELOPMENT_LESSON = {
  steps: [
    {
      id: 'development.queenSquare',
      kind: 'tap',
      fen: 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNB2BNR w - - 0 1',
      promptMarks: { starSquares: ['d1', 'e1'] },
      answerSquares: ['d1'],
      hintSquares: ['d8', 'd6', 'd5', 'd4', 'd3'],
      prompt: 'Your light queen starts on a light square. Which star is her home?',
      hint: 'The two queens face each other. Which star is in line with theirs?',
      praise: 'Yes! The queen starts on her own colour.',
    },
    {
      id: 'development.centerPawn',
      kind: 'move',
      fen: 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1',
      acceptedMoves: ['e2e4', 'd2d4', 'e2e3', 'd2d3'],
      prompt: 'The whole team is here! Which middle pawn will you move first?',
      hint: 'Find your king and queen. Which pawns stand in front of them?',
      praise: 'A middle pawn! That opens a door for your team.',
    },
    {
      id: 'development.knight',
      kind: 'move',
      fen: 'rnbqkbnr/pppppppp/8/8/4P3/8/PPPP1PPP/RNBQKBNR b KQkq - 0 1',
      introMove: 'e7e5',
      acceptedMoves: ['g1f3', 'b1c3', 'g1e2'],
      prompt: 'Bring everyone out to play. Which knight can hop towards the middle?',
      hint: 'Knights get bored at the edge. Which hop is nearer the middle?',
      praise: 'Your knight is out, and ready to play!',
    },
    {
      id: 'development.bishop',
      kind: 'move',
      fen: 'rnbqkbnr/pppp1ppp/8/4p3/4P3/5N2/PPPP1PPP/RNBQKB1R b KQkq - 0 1',
      introMove: 'b8c6',
      acceptedMoves: ['f1c4', 'f1b5', 'f1d3', 'f1e2'],
      prompt: 'Your bishop wants to play, too. Where can she go safely?',
      hint: 'One bishop has an open door. Where can nobody take her?',
      praise: 'A pawn, a knight and a bishop. What a good start!',
    },
  ],
  summary: 'You brought your team out to play!',
} as const satisfies Lesson;
