import { listOccupiedSquares, setSideToMove } from '../../src/chess/fen';
import { getKingRegionSize } from '../../src/chess/kingRegion';
import { MATERIAL_VALUES } from '../../src/chess/pieces';
import {
  getPositionStatus,
  listAttackers,
  listLegalMoves,
  type AppliedMove,
} from '../../src/chess/rules';
import type { LessonStepId } from '../../src/curriculum/lessons';

type MoveGoal = (move: AppliedMove, fenBefore: string) => boolean;

/** Returns the material that `move` wins after the best sequence of captures by both sides. */
function calculateNetGain(move: AppliedMove, depth = 3): number {
  const captures = depth > 0 ? listLegalMoves(move.fenAfter).filter((reply) => reply.captured) : [];
  const bestReplyGain = Math.max(0, ...captures.map((reply) => calculateNetGain(reply, depth - 1)));
  return (move.captured ? MATERIAL_VALUES[move.captured] : 0) - bestReplyGain;
}

function countTargets({ fenAfter, to }: AppliedMove): number {
  return listOccupiedSquares(fenAfter, 'b').filter((square) =>
    listAttackers(fenAfter, square, 'w').includes(to),
  ).length;
}

const isSafe = (move: AppliedMove): boolean => calculateNetGain(move) >= 0;
const isCapture = (move: AppliedMove): boolean => move.captured !== null;
const winsMaterial = (move: AppliedMove): boolean => isCapture(move) && calculateNetGain(move) > 0;
const isCheck = (move: AppliedMove): boolean => getPositionStatus(move.fenAfter) === 'check';
const isMate = (move: AppliedMove): boolean => getPositionStatus(move.fenAfter) === 'checkmate';
const isSafeFork = (move: AppliedMove): boolean => countTargets(move) >= 2 && isSafe(move);
const confinesToBackRank = (move: AppliedMove): boolean =>
  listLegalMoves(move.fenAfter).every((reply) => reply.to.endsWith('8'));

/** Each move prompt restated as a rule of chess, independently of the step's `acceptedMoves`. */
export const LESSON_MOVE_GOALS: Partial<Record<LessonStepId, MoveGoal>> = {
  'rook.capture': isCapture,
  'bishop.capture': isCapture,
  'queenAndKing.capture': isCapture,
  'knight.capture': isCapture,
  'pawn.capture': isCapture,
  'defenders.undefended': winsMaterial,
  'defenders.recapture': (move) => isCapture(move) && !isSafe(move),
  'defenders.choose': winsMaterial,
  'threats.escape': isSafe,
  'threats.captureAttacker': winsMaterial,
  'threats.defend': isSafe,
  'threats.block': isSafe,
  'exchanges.winning': winsMaterial,
  'exchanges.equal': (move) => isCapture(move) && calculateNetGain(move) === 0,
  'exchanges.losing': winsMaterial,
  'check.give': isCheck,
  'check.escape': (move) => move.piece === 'k',
  'check.captureAttacker': isCapture,
  'check.block': (move) => move.piece !== 'k' && !isCapture(move),
  'checkmate.mate': isMate,
  'rookMate.cutOff': (move) => move.piece === 'r' && /[df57]/.test(move.to) && isSafe(move),
  'rookMate.driveBack': (move) => isCheck(move) && confinesToBackRank(move),
  'rookMate.retreat': (move) => confinesToBackRank(move) && isSafe(move),
  'rookMate.mate': isMate,
  'queenMate.restrict': (move, fen) =>
    getKingRegionSize(move.fenAfter, 'b') < getKingRegionSize(fen, 'b') && isSafe(move),
  'queenMate.twoSquares': (move) => getKingRegionSize(move.fenAfter, 'b') === 2 && isSafe(move),
  'queenMate.mate': isMate,
  'development.centerPawn': (move) => /[de]2/.test(move.from),
  'development.knight': (move) => move.piece === 'n' && /[c-f]/.test(move.to),
  'development.bishop': (move) => move.piece === 'b' && isSafe(move),
  'castling.clearPath': (move) =>
    listLegalMoves(setSideToMove(move.fenAfter, 'w')).some((nextMove) => nextMove.isCastling),
  'castling.kingside': (move) => move.isCastling,
  'castling.queenside': (move) => move.isCastling,
  'quickMates.defend': ({ fenAfter }) =>
    listAttackers(fenAfter, 'f2', 'w').length >= listAttackers(fenAfter, 'f2', 'b').length,
  'quickMates.backRank': (move) =>
    move.piece === 'p' && !listLegalMoves(move.fenAfter).some(isMate),
  'forks.pawn': (move) => move.piece === 'p' && isSafeFork(move),
  'forks.knight': (move) => isCheck(move) && isSafeFork(move),
  'forks.safeSquare': (move) => move.piece === 'n' && isSafeFork(move),
  'candidateMoves.freePawn': winsMaterial,
  'candidateMoves.largerCapture': (move) =>
    isCapture(move) && calculateNetGain(move) > MATERIAL_VALUES.p,
  'candidateMoves.mate': isMate,
  'endgame.simplify': (move) => move.captured === 'q' && isSafe(move),
  'endgame.enPassant': (move) => move.isEnPassant,
  'endgame.avoidStalemate': (move) =>
    ['b6', 'c7', 'd7'].includes(move.to) && getPositionStatus(move.fenAfter) !== 'stalemate',
  'endgame.mate': isMate,
};
