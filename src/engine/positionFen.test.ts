import { formatFen, parseFen } from './positionFen';

test('defaults the move counters', () => {
  expect(formatFen(parseFen('8/p7/8/8/8/8/P7/8 b - -'))).toBe('8/p7/8/8/8/8/P7/8 b - - 0 1');
});

test('drops a castling right whose rook is missing', () => {
  const position = parseFen('4k3/8/8/8/8/8/8/4K2R w KQkq - 0 1');

  expect(formatFen(position)).toBe('4k3/8/8/8/8/8/8/4K2R w K - 0 1');
});

test('drops an en passant square that no pawn has crossed', () => {
  const position = parseFen('4k3/8/8/4P3/8/8/8/4K3 w - d6 0 1');

  expect(formatFen(position)).toBe('4k3/8/8/4P3/8/8/8/4K3 w - - 0 1');
});

test.each([
  ['an empty string', ''],
  ['seven ranks', '8/8/8/8/8/8/8 w - - 0 1'],
  ['a rank of nine squares', '8/8/8/8/8/8/8/8P w - - 0 1'],
  ['an unknown piece', '8/8/8/8/8/8/8/7X w - - 0 1'],
])('rejects %s', (_name, fen) => {
  expect(() => parseFen(fen)).toThrow(RangeError);
});
