import { Chess } from 'chess.js';
import { STANDARD_START_FEN } from './fen';
import { formatStoredPgn, parseStoredPgn } from './storedPgn';

const FOOLS_MATE = {
  startFen: STANDARD_START_FEN,
  finalFen: 'rnb1kbnr/pppp1ppp/8/4p3/6Pq/5P2/PPPPP2P/RNBQKBNR w KQkq - 1 3',
  sanMoves: ['f3', 'e5', 'g4', 'Qh4#'],
};

test('writes PGN that chess.js reads', () => {
  const position = new Chess();

  position.loadPgn(formatStoredPgn(FOOLS_MATE, 'loss', 'w'));

  expect(position.history()).toEqual(FOOLS_MATE.sanMoves);
});

test('writes a win by a child who played Black as 0-1', () => {
  expect(formatStoredPgn(FOOLS_MATE, 'win', 'b')).toContain('[Result "0-1"]');
});

test('round-trips a game that starts without kings', () => {
  const pawnRace = {
    startFen: '8/p7/8/8/8/8/7P/8 w - - 0 1',
    finalFen: '8/p7/8/8/7P/8/8/8 b - - 0 1',
    sanMoves: ['h4'],
  };

  const pgn = formatStoredPgn(pawnRace, 'unfinished', 'w');

  expect(parseStoredPgn(pgn)).toEqual(pawnRace);
});
