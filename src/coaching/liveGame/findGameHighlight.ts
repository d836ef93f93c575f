import type { SpeechLineId } from '../../curriculum/speechLines';
import type { GameResult } from '../../types/game';
import type { GoodThinking, LiveGame } from '../../types/liveGame';

/** Names one good thing that the child really did, and how many times. */
export function findGameHighlight(
  { moves, stops }: LiveGame,
  result: GameResult,
): { praiseLineId: SpeechLineId; count: number } {
  const childMoves = moves.filter((_move, index) => index % 2 === 0);
  const countPraisedMoves = (kind: GoodThinking): number =>
    childMoves.filter(({ goodThinking }) => goodThinking === kind).length;
  const candidates: [SpeechLineId, number][] = [
    ['game.highlight.solvedStop', stops.filter((stop) => stop.childSolved).length],
    ['game.highlight.savedPiece', countPraisedMoves('savedPiece')],
    ['game.highlight.spottedDanger', stops.filter((stop) => stop.childFirstTapCorrect).length],
    ['game.highlight.freeCapture', countPraisedMoves('freeCapture')],
    ['game.highlight.castled', countPraisedMoves('castled')],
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
