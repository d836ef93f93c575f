import { getDestination, getMovedType, KING, type EncodedMove } from '../engine/encoding';
import { generateLegalMoves } from '../engine/legalMoves';
import { createPositionAfterMoves } from '../engine/moveSequences';
import type { Position } from '../engine/Position';
import { evaluateExchange } from '../engine/staticExchange';
import { allowsMateInOne, findLowestCostMove } from '../engine/tactics';
import type { UciMove } from '../types/chess';
import type {
  AnswerResult,
  MateHuntPuzzle,
  MissedAnswer,
  MissReason,
  PuzzlePosition,
} from '../types/puzzle';
import { createMiss } from './answers/answerResults';
import { followVariation } from './answers/variations';

function classifyEvasion(enginePosition: Position, evasion: EncodedMove): MissReason {
  if (getDestination(evasion) === enginePosition.checkerSquare) {
    return 'checkerCaptured';
  }
  return getMovedType(evasion) === KING ? 'kingEscapes' : 'checkBlocked';
}

function refuteMateAttempt(fen: string, move: UciMove, isLastMove: boolean): MissedAnswer {
  const enginePosition = createPositionAfterMoves(fen, [move]);
  const defenses = generateLegalMoves(enginePosition).filter(
    (reply) => isLastMove || !allowsMateInOne(enginePosition, reply),
  );
  const defense = findLowestCostMove(defenses, (reply) => -evaluateExchange(enginePosition, reply));
  if (defense === null) {
    return createMiss('stalemate');
  }
  if (enginePosition.isInCheck()) {
    return createMiss(classifyEvasion(enginePosition, defense), defense);
  }
  return isLastMove ? createMiss('notCheck') : createMiss('noForcedMate', defense);
}

export function checkMateHuntMove(
  puzzle: MateHuntPuzzle,
  position: PuzzlePosition,
  move: UciMove,
): AnswerResult {
  const isLastMove = position.turns.length + 1 === puzzle.movesToMate;
  return (
    followVariation(puzzle, position, move) ?? refuteMateAttempt(position.fen, move, isLastMove)
  );
}
