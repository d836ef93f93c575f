import { sumMaterialValues } from '../../chess/pieces';
import { getPositionStatus, loadPosition } from '../../chess/rules';
import { parseUciMove } from '../../chess/uci';
import type { Color, PieceSymbol } from '../../types/chess';
import type { GameOutcome, LiveGame, PlayedMove } from '../../types/liveGame';

type GamePosition = Pick<LiveGame, 'fen' | 'moves' | 'winCondition'>;

/** 80 moves by each side. */
const MOVE_CAP_PLY_COUNT = 160;

export function listCapturedPieces(
  moves: readonly PlayedMove[],
  capturingColor: Color,
): PieceSymbol[] {
  return moves
    .filter((_move, index) => (index % 2 === 0) === (capturingColor === 'w'))
    .map((move) => move.captured)
    .filter((piece) => piece !== null);
}

function getLastMoverResult(moves: readonly PlayedMove[]): 'win' | 'loss' {
  return moves.length % 2 === 1 ? 'win' : 'loss';
}

function findCheckmateGameOutcome({ fen, moves }: GamePosition): GameOutcome | null {
  const status = getPositionStatus(fen);
  if (status === 'checkmate') {
    return { result: getLastMoverResult(moves), ending: 'checkmate' };
  }
  if (status === 'stalemate') {
    return { result: 'draw', ending: 'stalemate' };
  }
  return loadPosition(fen).isInsufficientMaterial()
    ? { result: 'draw', ending: 'insufficientMaterial' }
    : null;
}

function findPromotionOutcome(moves: readonly PlayedMove[]): GameOutcome | null {
  const hasPromoted = parseUciMove(moves[moves.length - 1].uci).promotion !== undefined;
  return hasPromoted ? { result: getLastMoverResult(moves), ending: 'promotion' } : null;
}

function findMaterialOutcome(
  moves: readonly PlayedMove[],
  targetValue: number,
  moveLimit: number,
): GameOutcome | null {
  const childValue = sumMaterialValues(listCapturedPieces(moves, 'w'));
  const opponentValue = sumMaterialValues(listCapturedPieces(moves, 'b'));
  if (Math.max(childValue, opponentValue) < targetValue && moves.length < moveLimit * 2) {
    return null;
  }
  if (childValue === opponentValue) {
    return { result: 'draw', ending: 'material' };
  }
  return { result: childValue > opponentValue ? 'win' : 'loss', ending: 'material' };
}

function findNoMovesOutcome(fen: string): GameOutcome | null {
  return getPositionStatus(fen) === 'stalemate' ? { result: 'draw', ending: 'noMoves' } : null;
}

function findWinConditionOutcome(position: GamePosition): GameOutcome | null {
  const { fen, moves, winCondition } = position;
  switch (winCondition.kind) {
    case 'checkmate':
      return findCheckmateGameOutcome(position);
    case 'promotion':
      return findPromotionOutcome(moves) ?? findNoMovesOutcome(fen);
    case 'material':
      return (
        findMaterialOutcome(moves, winCondition.targetValue, winCondition.moveLimit) ??
        findNoMovesOutcome(fen)
      );
  }
}

/** Called after each move; returns null while the game goes on. Repetition and the fifty-move rule end nothing. */
export function findGameOutcome(position: GamePosition): GameOutcome | null {
  const moveCapOutcome: GameOutcome | null =
    position.moves.length >= MOVE_CAP_PLY_COUNT ? { result: 'draw', ending: 'moveCap' } : null;
  return findWinConditionOutcome(position) ?? moveCapOutcome;
}
