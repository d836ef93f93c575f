import { STANDARD_START_FEN } from '../chess/fen';
import type { GameSetupId } from '../types/adventure';
import type { GameSetup } from '../types/curriculum';
import { MIN_LEVEL } from '../types/profile';

const GAME_SETUPS: Record<GameSetupId, GameSetup> = {
  pawnRace: {
    startFen: '8/2pppp2/8/8/8/8/2PPPP2/8 w - - 0 1',
    winCondition: { kind: 'promotion' },
    engineLevel: MIN_LEVEL,
  },
  captureGame: {
    startFen: 'r1b3n1/p2p2p1/8/8/8/8/P2P2P1/R1B3N1 w - - 0 1',
    winCondition: { kind: 'material', targetValue: 6, moveLimit: 20 },
    engineLevel: MIN_LEVEL,
  },
  firstMate: {
    // No castling rights: castling is taught in the next land.
    startFen: '4k3/2p1p1p1/8/8/8/8/2P1P1P1/R2QK2R w - - 0 1',
    winCondition: { kind: 'checkmate' },
    engineLevel: MIN_LEVEL,
  },
  materialOdds: {
    startFen: '1nb1kbn1/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQ - 0 1',
    winCondition: { kind: 'checkmate' },
    engineLevel: MIN_LEVEL,
  },
  fullGame: { startFen: STANDARD_START_FEN, winCondition: { kind: 'checkmate' } },
};

export function getGameSetup(refId: GameSetupId): GameSetup {
  return GAME_SETUPS[refId];
}
