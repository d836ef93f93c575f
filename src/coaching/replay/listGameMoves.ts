import { loadPosition } from '../../chess/rules';
import { parseStoredPgn } from '../../chess/storedPgn';
import { formatUciMove } from '../../chess/uci';
import { waitForDelay } from '../../timing/waitForDelay';
import { deriveMoveFacts, type MoveFacts } from './moveFacts';

/** chess.js takes milliseconds per ply on Hermes, so a whole game in one task would block touches. */
const PLIES_PER_TASK = 4;

/** Replays a stored game. The move of ply `n` has the index `n - 1`. */
export async function listGameMoves(pgn: string): Promise<MoveFacts[]> {
  const { startFen, sanMoves } = parseStoredPgn(pgn);
  const position = loadPosition(startFen);
  const moves: MoveFacts[] = [];
  for (const san of sanMoves) {
    const move = position.move(san);
    moves.push(deriveMoveFacts(move.before, formatUciMove(move)));
    if (moves.length % PLIES_PER_TASK === 0) {
      await waitForDelay(0);
    }
  }
  return moves;
}
