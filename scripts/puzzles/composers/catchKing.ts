import { getKingRegionSize } from '../../../src/chess/kingRegion';
import { BLACK, type EncodedMove } from '../../../src/engine/encoding';
import { getCenterDistance } from '../../../src/engine/geometry';
import { generateLegalMoves } from '../../../src/engine/legalMoves';
import { inspectAfterMoves } from '../../../src/engine/moveSequences';
import { convertToUci } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { formatFen, parseFen } from '../../../src/engine/positionFen';
import { forcesMateInTwo, isCheckingMove } from '../../../src/engine/tactics';
import { chooseKingReply, keepsForcedWin } from '../../../src/games/answers/bareKing';
import { chooseTechniqueMove } from '../../../src/games/answers/matingTechnique';
import { listThreats } from '../analysis/threats';
import type { PuzzleDraft } from '../PuzzleGroup';
import { isInRange, type Range } from '../sampling/thinning';

export interface CatchKingOptions {
  /** The bare king's distance from the center: 0 on the four central squares, 6 in a corner. */
  centerDistance: Range;
  /** The number of the child's moves in the solution. */
  moveCount: Range;
}

/** Parses each position anew, as the checker does, because ties depend on the order of the pieces. */
function playTechnique(fen: string): EncodedMove[] {
  const position = parseFen(fen);
  const move = chooseTechniqueMove(position);
  const reply = inspectAfterMoves(position, [move], chooseKingReply);
  return reply === null
    ? [move]
    : [move, reply, ...playTechnique(inspectAfterMoves(position, [move, reply], formatFen))];
}

function countRegionSquares(position: Position): number {
  return getKingRegionSize(formatFen(position), 'b');
}

export function composeCatchKing(
  position: Position,
  options: CatchKingOptions,
): PuzzleDraft | null {
  const centerDistance = getCenterDistance(position.board.sides[BLACK].kingSquare);
  if (!isInRange(centerDistance, options.centerDistance) || listThreats(position).length > 0) {
    return null;
  }
  const moves = generateLegalMoves(position);
  const winningMoves = moves.filter((move) => keepsForcedWin(position, move));
  const losingCheck = moves.find(
    (move) => !winningMoves.includes(move) && isCheckingMove(position, move),
  );
  const solution = playTechnique(formatFen(position));
  const moveCount = Math.ceil(solution.length / 2);
  const isValid =
    isInRange(moveCount, options.moveCount) &&
    (moveCount > 2 || forcesMateInTwo(position, solution[0])) &&
    // The first move must show the idea of the game, so it removes two squares or more.
    inspectAfterMoves(position, solution.slice(0, 2), countRegionSquares) <
      countRegionSquares(position) - 1;
  if (losingCheck === undefined || !isValid) {
    return null;
  }
  return {
    type: 'catchKing',
    fen: formatFen(position),
    solution: solution.map(convertToUci),
    acceptedMoves: winningMoves.map(convertToUci),
    distractorMove: convertToUci(losingCheck),
  };
}
