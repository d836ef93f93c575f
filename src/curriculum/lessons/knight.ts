import type { Lesson } from '../../types/lesson';

export const KNIGHT_LESSON = {
  steps: [
    {
      id: 'knight.jump',
      kind: 'collect',
      fen: '8/8/8/8/8/3N4/8/8 w - - 0 1',
      promptMarks: {
        arrows: [
          { from: 'd3', to: 'd5', kind: 'path' },
          { from: 'd5', to: 'e5', kind: 'path' },
        ],
      },
      pieceSquare: 'd3',
      starSquares: ['e5'],
      prompt: 'The knight hops two squares, then one sideways. Where will he land?',
      hint: 'Count one, two, and turn. Which hop gets to the star?',
      praise: 'One, two, and turn! That is a knight hop.',
    },
    {
      id: 'knight.obstacle',
      kind: 'collect',
      fen: '8/8/8/8/8/3PPP2/3PNP2/8 w - - 0 1',
      pieceSquare: 'e2',
      starSquares: ['f4'],
      prompt: 'Only the knight can jump over a wall. Can you hop to the star?',
      hint: 'The wall cannot stop him. Where is one, two, and turn?',
      praise: 'Up and over! What a jump!',
    },
    {
      id: 'knight.twoJumps',
      kind: 'collect',
      fen: '8/8/8/8/8/8/2N5/8 w - - 0 1',
      pieceSquare: 'c2',
      starSquares: ['e6'],
      prompt: 'This star is two hops away. Where will you hop first?',
      hint: 'One, two, and turn. Which hop brings him nearer the star?',
      praise: 'Hop, hop! You found the way.',
    },
    {
      id: 'knight.capture',
      kind: 'move',
      fen: '8/8/4r3/3p4/1b1N4/8/8/8 w - - 0 1',
      acceptedMoves: ['d4e6'],
      prompt: 'He takes the piece that he lands on. Which one can he take?',
      hint: 'Count one, two, and turn. Who is standing there?',
      praise: 'You hopped right onto the rook!',
    },
    {
      id: 'knight.threat',
      kind: 'tap',
      fen: '8/8/8/4n2B/4P3/3R4/8/8 w - - 0 1',
      answerSquares: ['d3'],
      hintSquares: ['e4', 'e3'],
      answerAttacks: [{ from: 'e5', to: 'd3' }],
      prompt: 'Can they take it? Tap the piece that their knight can take.',
      hint: 'He hops one, two, and turns. Who would he land on?',
      praise: 'Well spotted! Knights are sneaky.',
    },
  ],
  summary: 'You can hop like a knight!',
} as const satisfies Lesson;
