import type { ScanResponse } from '../../contract/scan';

/** Holds only allowed words, so its length is the one reason to reject it. */
export const FORTY_WORD_LINE =
  'That is a very good idea and it really helps your team. Always look at the board very carefully and ' +
  'think. Keep every piece safe and keep looking for something even better, because that is how ' +
  'you get really strong.';

/** Both sides make mistakes, so a replay has stops for either color. */
export const CANNED_PGN =
  '1. e4 e5 2. Nf3 Nc6 3. Bc4 Bc5 4. Ng5 Qxg5 5. O-O Nf6 6. d3 Qg6 7. Nc3 d6 8. Be3 Bxe3 ' +
  '9. fxe3 O-O 10. Qf3 Bg4 11. Qg3 Nd4 12. exd4 exd4 13. Nd5 Nxd5 14. Bxd5 Be2 15. Qxg6 hxg6 ' +
  '16. Rf2 c6 17. Rxe2 cxd5 1/2-1/2';

const MOVE_12 = '12. exd4';
/** A plausible misreading of White's move 12. */
const ILLEGAL_MOVE_12 = '12. cxd4';

/** Like the real scanner, starts its answer with `confirmedMoves`. */
export function createCannedScan(
  confirmedMoves: readonly string[],
  hasIllegalMove: boolean,
): ScanResponse {
  const pgn = hasIllegalMove ? CANNED_PGN.replace(MOVE_12, ILLEGAL_MOVE_12) : CANNED_PGN;
  const moves = pgn.split(' ').filter((token) => !/^\d/.test(token));
  return { moves: [...confirmedMoves, ...moves.slice(confirmedMoves.length)], confidence: 0.82 };
}
