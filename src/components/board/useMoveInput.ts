import { useMemo, useState } from 'react';
import { getSideToMove, parsePlacement } from '../../chess/fen';
import { getLegalDestinations, isPromotionMove } from '../../chess/rules';
import { formatUciMove } from '../../chess/uci';
import { explainIllegalMove } from '../../coaching/explainIllegalMove';
import type { SpeechLineId } from '../../curriculum/speechLines';
import type { Piece, PieceSymbol, Square, SquarePair, UciMove } from '../../types/chess';

type MoveInputState =
  | { phase: 'idle' }
  | { phase: 'pieceSelected'; from: Square; piece: Piece; destinations: Square[] }
  | { phase: 'choosingPromotion'; from: Square; to: Square }
  | { phase: 'moveRejected'; attacks: SquarePair[] };

export interface MoveInputProps {
  /** The piece that is selected while the child has selected no other. */
  defaultSquare?: Square;
  /** Receives only legal moves. */
  onMove?: (move: UciMove) => void;
  /** Receives the reason for an illegal move, instead of `onSpeak`. */
  onIllegalMove?: (reasonLineId: SpeechLineId) => void;
  /** Receives every press on a piece of the side to move. */
  onSelect?: (square: Square) => void;
  /** Receives a press on an empty square or an opposing piece while no piece is selected. */
  onTargetTap?: (square: Square) => void;
  /** Speaks the reason for an illegal move, and the promotion question. */
  onSpeak: (lineIds: SpeechLineId[]) => void;
}

interface MoveInputOptions extends MoveInputProps {
  fen: string;
  isEnabled: boolean;
}

interface MoveInput {
  state: MoveInputState;
  pressSquare: (square: Square) => void;
  /** Null cancels the move. */
  choosePromotion: (promotion: PieceSymbol | null) => void;
}

const IDLE_STATE: MoveInputState = { phase: 'idle' };

/** Returns null unless the side to move has a piece on `square`. */
function selectPiece(fen: string, square: Square): MoveInputState | null {
  const piece = parsePlacement(fen).get(square);
  return piece?.color === getSideToMove(fen)
    ? {
        phase: 'pieceSelected',
        from: square,
        piece,
        destinations: getLegalDestinations(fen, square),
      }
    : null;
}

/** Turns square presses into legal moves, and explains the illegal ones. */
export function useMoveInput({
  fen,
  isEnabled,
  defaultSquare,
  onMove,
  onIllegalMove,
  onSelect,
  onTargetTap,
  onSpeak,
}: MoveInputOptions): MoveInput {
  const [inputState, setInputState] = useState<MoveInputState>(IDLE_STATE);
  const [previousFen, setPreviousFen] = useState(fen);
  if (fen !== previousFen || (!isEnabled && inputState.phase !== 'idle')) {
    setPreviousFen(fen);
    setInputState(IDLE_STATE);
  }

  const defaultSelection = useMemo(
    () => defaultSquare && selectPiece(fen, defaultSquare),
    [defaultSquare, fen],
  );
  const state = 'from' in inputState ? inputState : (defaultSelection ?? inputState);

  function pressSquare(square: Square): void {
    const selection = selectPiece(fen, square);
    if (selection) {
      setInputState(selection);
      onSelect?.(square);
    } else if (state.phase === 'pieceSelected') {
      const move = { from: state.from, to: square };
      if (state.destinations.includes(square)) {
        acceptMove(move);
      } else {
        rejectMove(state.piece, move);
      }
    } else {
      onTargetTap?.(square);
    }
  }

  function acceptMove(move: SquarePair): void {
    if (isPromotionMove(fen, move)) {
      setInputState({ phase: 'choosingPromotion', ...move });
      onSpeak(['board.choosePromotion']);
    } else {
      setInputState(IDLE_STATE);
      onMove?.(formatUciMove(move));
    }
  }

  function rejectMove(piece: Piece, move: SquarePair): void {
    const { lineId, attacks } = explainIllegalMove(fen, piece, move);
    setInputState({ phase: 'moveRejected', attacks });
    if (onIllegalMove) {
      onIllegalMove(lineId);
    } else {
      onSpeak([lineId]);
    }
  }

  function choosePromotion(promotion: PieceSymbol | null): void {
    setInputState(IDLE_STATE);
    if (promotion && state.phase === 'choosingPromotion') {
      onMove?.(formatUciMove({ from: state.from, to: state.to, promotion }));
    }
  }

  return { state, pressSquare, choosePromotion };
}
