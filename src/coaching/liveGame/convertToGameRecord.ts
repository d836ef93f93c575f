import { formatStoredPgn } from '../../chess/storedPgn';
import type { GameRecord, GameResult } from '../../types/game';
import type { LiveGame } from '../../types/liveGame';

export function convertToGameRecord(game: LiveGame, result: GameResult): GameRecord {
  const sanMoves = game.moves.map((move) => move.san);
  return {
    game: {
      id: game.id,
      profileId: game.profileId,
      source: 'played',
      pgn: formatStoredPgn({ startFen: game.startFen, finalFen: game.fen, sanMoves }, result, 'w'),
      result,
      engineLevel: game.engineLevel,
      playedAt: game.updatedAt,
      reviewed: false,
      childColor: 'w',
    },
    stops: game.stops,
  };
}
