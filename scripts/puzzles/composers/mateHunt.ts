import {
  BISHOP,
  BLACK,
  getDestination,
  getFile,
  getMovedType,
  getOrigin,
  getRank,
  KNIGHT,
  LAST_RANK,
  PAWN,
  type EncodedMove,
} from '../../../src/engine/encoding';
import { getKingDistance } from '../../../src/engine/geometry';
import { generateLegalMoves } from '../../../src/engine/legalMoves';
import { inspectAfterMoves } from '../../../src/engine/moveSequences';
import { convertToUci } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { getMaterialGain } from '../../../src/engine/staticExchange';
import { findLowestCostMove, forcesMateInTwo, isCheckingMove } from '../../../src/engine/tactics';
import type { UciMove } from '../../../src/types/chess';
import { listMatingMoves } from '../analysis/threats';
import { createAnswerFields } from '../answerLines';
import type { PuzzleDraft } from '../PuzzleGroup';

/** `edge` is a queen or rook along the king's edge; `supported` is one that touches the king. */
export type MatePattern = 'edge' | 'supported' | 'knight' | 'bishop' | 'pawn';

const PATTERNS_BY_PIECE_TYPE = new Map<number, MatePattern>([
  [PAWN, 'pawn'],
  [KNIGHT, 'knight'],
  [BISHOP, 'bishop'],
]);

function classifyMate(position: Position, move: EncodedMove): MatePattern | null {
  const { kingSquare } = position.board.sides[BLACK];
  const destination = getDestination(move);
  if (inspectAfterMoves(position, [move], ({ checkerSquare }) => checkerSquare) !== destination) {
    return null;
  }
  const minorPattern = PATTERNS_BY_PIECE_TYPE.get(getMovedType(move));
  if (minorPattern) {
    return minorPattern;
  }
  if (getKingDistance(destination, kingSquare) === 1) {
    return 'supported';
  }
  const sharesEdge = [getFile, getRank].some(
    (getLine) =>
      getLine(destination) === getLine(kingSquare) && [0, LAST_RANK].includes(getLine(kingSquare)),
  );
  return sharesEdge ? 'edge' : null;
}

function findFailingCheck(position: Position, answers: readonly EncodedMove[]): EncodedMove | null {
  const failingChecks = generateLegalMoves(position).filter(
    (move) => !answers.includes(move) && isCheckingMove(position, move),
  );
  return findLowestCostMove(failingChecks, (move) => -getMaterialGain(move));
}

/** Returns the move that takes the mating piece closest to the king without mating. */
function findClosestNonMatingMove(
  position: Position,
  mates: readonly EncodedMove[],
): EncodedMove | null {
  const { kingSquare } = position.board.sides[BLACK];
  const otherMoves = generateLegalMoves(position).filter(
    (move) => !mates.includes(move) && getOrigin(move) === getOrigin(mates[0]),
  );
  return findLowestCostMove(otherMoves, (move) =>
    getKingDistance(getDestination(move), kingSquare),
  );
}

export function composeMateInOne(position: Position, pattern: MatePattern): PuzzleDraft | null {
  const mates = position.isInCheck() ? [] : listMatingMoves(position);
  if (mates.length === 0 || mates.some((move) => classifyMate(position, move) !== pattern)) {
    return null;
  }
  const distractorMove =
    findFailingCheck(position, mates) ??
    (pattern === 'edge' ? findClosestNonMatingMove(position, mates) : null);
  if (distractorMove === null) {
    return null;
  }
  return {
    type: 'mateHunt',
    ...createAnswerFields(
      position,
      mates.map((move) => [convertToUci(move)]),
    ),
    distractorMove: convertToUci(distractorMove),
    movesToMate: 1,
  };
}

/** Move generation lists captures first, so a sacrifice is accepted. */
function listMateInTwoLines(position: Position, move: EncodedMove): UciMove[][] {
  const [reply] = inspectAfterMoves(position, [move], generateLegalMoves);
  return inspectAfterMoves(position, [move, reply], listMatingMoves).map((mate) =>
    [move, reply, mate].map(convertToUci),
  );
}

/** The solution starts with a check, but a quiet move that mates as quickly is accepted too. */
export function composeMateInTwo(position: Position): PuzzleDraft | null {
  const moves = position.isInCheck() ? [] : generateLegalMoves(position);
  const mainMove = moves.find(
    (move) => isCheckingMove(position, move) && forcesMateInTwo(position, move),
  );
  if (mainMove === undefined || listMatingMoves(position).length > 0) {
    return null;
  }
  const otherMoves = moves.filter((move) => move !== mainMove && forcesMateInTwo(position, move));
  const answers = [mainMove, ...otherMoves];
  const distractorMove = findFailingCheck(position, answers);
  if (distractorMove === null) {
    return null;
  }
  return {
    type: 'mateHunt',
    ...createAnswerFields(
      position,
      answers.flatMap((move) => listMateInTwoLines(position, move)),
    ),
    distractorMove: convertToUci(distractorMove),
    movesToMate: 2,
  };
}
