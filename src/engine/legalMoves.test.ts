import * as fc from 'fast-check';
import { STANDARD_START_FEN } from '../chess/fen';
import { listLegalMoves } from '../chess/rules';
import { generateLegalMoves, isMatingMove, parseLegalMove } from './legalMoves';
import { convertToUci } from './notation';
import type { Position } from './Position';
import { formatFen, parseFen } from './positionFen';

const KIWIPETE_FEN = 'r3k2r/p1ppqpb1/bn2pnp1/3PN3/1p2P3/2N2Q1p/PPPBBPPP/R3K2R w KQkq - 0 1';
const EN_PASSANT_FEN = '8/2p5/3p4/KP5r/1R3p1k/8/4P1P1/8 w - - 0 1';
const PROMOTION_FEN = 'r3k2r/Pppp1ppp/1b3nbN/nP6/BBP1P3/q4N2/Pp1P2PP/R2Q1RK1 w kq - 0 1';
const PROMOTION_CAPTURE_FEN = 'rnbq1k1r/pp1Pbppp/2p5/8/2B5/8/PPP1NnPP/RNBQK2R w KQ - 1 8';

function perft(position: Position, depth: number): number {
  const moves = generateLegalMoves(position);
  if (depth === 1) {
    return moves.length;
  }
  let leafCount = 0;
  for (const move of moves) {
    position.makeMove(move);
    leafCount += perft(position, depth - 1);
    position.unmakeMove();
  }
  return leafCount;
}

test.each([
  ['the start position', STANDARD_START_FEN, 4, 197_281],
  ['Kiwipete', KIWIPETE_FEN, 4, 4_085_603],
  ['the en passant position', EN_PASSANT_FEN, 5, 674_624],
  ['the promotion position', PROMOTION_FEN, 4, 422_333],
  ['the promotion by capture position', PROMOTION_CAPTURE_FEN, 3, 62_379],
])('matches the published perft count of %s', (_name, fen, depth, expectedCount) => {
  expect(perft(parseFen(fen), depth)).toBe(expectedCount);
});

test.each([
  ['the start position', STANDARD_START_FEN],
  ['Kiwipete', KIWIPETE_FEN],
  ['the en passant position', EN_PASSANT_FEN],
  ['the promotion position', PROMOTION_FEN],
  ['a pawn race', '8/2pppp2/8/8/8/8/2PPPP2/8 w - - 0 1'],
  ['a board without kings', 'rnb5/ppp5/8/8/8/8/PPP5/RNB5 w - - 0 1'],
  ['a board with one king', '4k3/3pp3/8/8/8/8/3PP3/R2Q4 w - - 0 1'],
])('agrees with chess.js throughout random games from %s', (_name, startFen) => {
  const moveIndexes = fc.array(fc.nat(), { minLength: 30, maxLength: 50 });

  const agreesWithChessJs = fc.property(moveIndexes, (indexes) => {
    const position = parseFen(startFen);
    for (const index of indexes) {
      const expectedMoves = listLegalMoves(formatFen(position));
      const moves = generateLegalMoves(position).map(convertToUci);
      expect(moves.sort()).toEqual(expectedMoves.map((move) => move.uci).sort());
      if (expectedMoves.length === 0) {
        return;
      }
      const { uci, fenAfter } = expectedMoves[index % expectedMoves.length];
      position.makeMove(parseLegalMove(position, uci));
      expect(formatFen(position)).toBe(fenAfter);
    }
  });

  fc.assert(agreesWithChessJs, { seed: 1, numRuns: 3 });
});

test('never captures a king', () => {
  const position = parseFen('k7/8/8/8/8/8/8/R6K w - - 0 1');

  expect(generateLegalMoves(position).map(convertToUci)).not.toContain('a1a8');
});

test('rejects an illegal UCI move', () => {
  const position = parseFen(STANDARD_START_FEN);

  expect(() => parseLegalMove(position, 'e2e5')).toThrow('received e2e5');
});

test.each([
  ['a back-rank mate', '6k1/5ppp/8/8/8/8/8/R5K1 w - - 0 1', true],
  ['a check that the king escapes', '6k1/5pp1/8/8/8/8/8/R5K1 w - - 0 1', false],
])('tells whether %s is a mating move', (_name, fen, expected) => {
  const position = parseFen(fen);

  expect(isMatingMove(position, parseLegalMove(position, 'a1a8'))).toBe(expected);
});
