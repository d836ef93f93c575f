import { formatStoredPgn } from '../../chess/storedPgn';
import type { SpeechLineId } from '../../curriculum/speechLines';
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

/** Names one good thing that the child really did, and how many times. */
export function findGameHighlight(
  { moves, stops }: LiveGame,
  result: GameResult,
): { praiseLineId: SpeechLineId; count: number } {
  const childMoves = moves.filter((_move, index) => index % 2 === 0);
  const candidates: [SpeechLineId, number][] = [
    ['game.highlight.solvedStop', stops.filter((stop) => stop.childSolved).length],
    [
      'game.highlight.savedPiece',
      childMoves.filter((move) => move.goodThinking === 'savedPiece').length,
    ],
    ['game.highlight.spottedDanger', stops.filter((stop) => stop.childFirstTapCorrect).length],
    [
      'game.highlight.freeCapture',
      childMoves.filter((move) => move.goodThinking === 'freeCapture').length,
    ],
    ['game.highlight.castled', childMoves.filter((move) => move.goodThinking === 'castled').length],
    ['game.highlight.win', Number(result === 'win')],
    ['game.highlight.capture', childMoves.filter((move) => move.captured).length],
    ['game.highlight.keptLooking', stops.filter((stop) => stop.completed).length],
  ];
  const [praiseLineId, count] = candidates.find(([, occurrenceCount]) => occurrenceCount > 0) ?? [
    'game.highlight.played',
    1,
  ];
  return { praiseLineId, count };
}
