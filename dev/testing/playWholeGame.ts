import { screen } from '@testing-library/react-native';
import { parseUciMove } from '../../src/chess/uci';
import { findOpenStop } from '../../src/coaching/liveGame/stopPosition';
import type { Engine } from '../../src/engine/Engine';
import type { UciMove } from '../../src/types/chess';
import type { FakeServices } from './createFakeServices';
import { readLiveGame } from './readLiveGame';
import { advanceTime, playMove, pressButton, pressSquare } from './userActions';

type MoveChooser = (engine: Engine, fen: string) => Promise<UciMove>;

/** Plays the open game through the screen, answering every stop, until the game-over screen shows. */
export async function playWholeGame(
  services: FakeServices,
  chooseMove: MoveChooser,
): Promise<void> {
  while (!screen.queryByLabelText('Play again')) {
    const game = await readLiveGame(services.storage);
    const stop = game && findOpenStop(game);
    if (game?.turn.phase === 'awaitingMove') {
      const move = await chooseMove(services.engine, game.fen);
      await playMove(move);
      if (parseUciMove(move).promotion) {
        await pressButton('Become a queen');
      }
    } else if (stop && game.turn.phase === 'awaitingThreatTap') {
      await pressSquare(stop.answerSquares[0]);
    }
    await advanceTime(600);
  }
}
