import { listOccupiedSquares, parsePlacement } from '../../src/chess/fen';
import { getOppositeColor } from '../../src/chess/pieces';
import {
  getLegalDestinations,
  getPositionStatus,
  listAttackers,
  listLegalMoves,
} from '../../src/chess/rules';
import { isLightSquare } from '../../src/chess/squares';
import type { LessonStepId } from '../../src/curriculum/lessons';
import type { Color, PieceSymbol, Square } from '../../src/types/chess';

type TapGoal = (fen: string, starSquares: readonly Square[]) => Square[];

function listPieceSquares(fen: string, type: PieceSymbol): Square[] {
  return listOccupiedSquares(fen, 'w').filter(
    (square) => parsePlacement(fen).get(square)?.type === type,
  );
}

function listAttackedPieces(fen: string, color: Color): Square[] {
  return listOccupiedSquares(fen, color).filter(
    (square) => listAttackers(fen, square, getOppositeColor(color)).length > 0,
  );
}

const listThreatenedPieces: TapGoal = (fen) => listAttackedPieces(fen, 'w');
const listLightStars: TapGoal = (_, starSquares) => starSquares.filter(isLightSquare);

/** Each tap prompt restated as a rule of chess, independently of the step's `answerSquares`. */
export const LESSON_TAP_GOALS: Partial<Record<LessonStepId, TapGoal>> = {
  'rook.identify': (fen) => listPieceSquares(fen, 'r'),
  'rook.threat': listThreatenedPieces,
  'bishop.identify': (fen) => listPieceSquares(fen, 'b'),
  'bishop.squareColor': listLightStars,
  'bishop.threat': listThreatenedPieces,
  'queenAndKing.threat': listThreatenedPieces,
  'knight.threat': listThreatenedPieces,
  'pawn.blocked': (fen) =>
    listPieceSquares(fen, 'p').filter((square) => getLegalDestinations(fen, square).length === 0),
  'pawn.threat': listThreatenedPieces,
  'defenders.findDefender': (fen) => listAttackers(fen, 'e5', 'b'),
  'threats.findTarget': listThreatenedPieces,
  'exchanges.values': (fen) =>
    listOccupiedSquares(fen, 'b').filter((square) => parsePlacement(fen).get(square)?.type === 'q'),
  'check.findAttacker': (fen) => listAttackers(fen, 'e1', 'b'),
  'checkmate.escape': (fen) => listLegalMoves(fen).map((move) => move.to),
  'checkmate.captureAttacker': (fen) => listLegalMoves(fen).map((move) => move.from),
  'checkmate.block': (fen) => listLegalMoves(fen).map((move) => move.from),
  'queenMate.stalemate': (fen) =>
    getPositionStatus(fen) === 'stalemate' ? listOccupiedSquares(fen, 'b') : [],
  'development.queenSquare': listLightStars,
  'castling.forbidden': (fen) => listAttackers(fen, 'f1', 'b'),
  'quickMates.weakPawn': (fen) =>
    listPieceSquares(fen, 'p').filter((square) => listAttackers(fen, square, 'w').join() === 'e1'),
  'quickMates.findAttackers': (fen) => listAttackers(fen, 'f2', 'b'),
  'forks.findTargets': (fen) => listAttackedPieces(fen, 'b'),
};
