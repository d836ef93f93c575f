import type { Square } from '../../src/types/chess';
import type { FakeServices } from './createFakeServices';
import { findKnightBlunder } from './findKnightBlunder';
import { readLiveGame } from './readLiveGame';
import { renderApp } from './renderApp';
import { advanceTime, playMove, pressButton } from './userActions';

interface HangingKnight {
  audio: FakeServices['audio'];
  originSquare: Square;
  knightSquare: Square;
  pawnSquare: Square;
}

/** Starts a game and advances a knight, whatever the opponent plays, until a pawn can take it. */
export async function hangKnightInNewGame(): Promise<HangingKnight> {
  const { audio, storage } = await renderApp();
  await pressButton('Play');
  await advanceTime(200);
  for (let game = await readLiveGame(storage); game; game = await readLiveGame(storage)) {
    const { move, pawnSquare } = findKnightBlunder(game.fen);
    await playMove(move.uci);
    await advanceTime(1500);
    if (pawnSquare) {
      return { audio, originSquare: move.from, knightSquare: move.to, pawnSquare };
    }
  }
  throw new Error('the live game ended before a pawn could take a knight');
}
