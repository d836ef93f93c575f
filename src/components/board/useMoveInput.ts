import { useState } from 'react';
import { getSideToMove, parsePlacement } from '../../chess/fen';
import { getLegalDestinations } from '../../chess/rules';
import { formatUciMove } from '../../chess/uci';
import { explainIllegalMove } from '../../coaching/explainIllegalMove';
import type { SpeechLineId } from '../../curriculum/speechLines';
import type { Piece, PieceSymbol, Square, SquarePair, UciMove } from '../../types/chess';

type MoveInputState =
  | { phase: 'idle' }
  | { phase: 'pieceSelected'; from: Square; piece: Piece; destinations: Square[] }
  | { phase: 'choosingPromotion'; from: Square; to: Square }
  | { phase: 'moveRejected'; attacks: SquarePair[] };

interface MoveInputOptions {
  fen: string;
  isEnabled: boolean;
  onMove?: (move: UciMove) => void;
  onSpeak: (lineIds: SpeechLineId[]) => void;
}

interface MoveInput {
  state: MoveInputState;
  pressSquare: (square: Square) => void;
  /** Null cancels the move. */
  choosePromotion: (promotion: PieceSymbol | null) => void;
}

const IDLE_STATE: MoveInputState = { phase: 'idle' };

/** Turns square presses into legal moves, and explains the illegal ones. */
export function useMoveInput({ fen, isEnabled, onMove, onSpeak }: MoveInputOptions): MoveInput {
  const [state, setState] = useState<MoveInputState>(IDLE_STATE);
  const [previousFen, setPreviousFen] = useState(fen);
  if (fen !== previousFen || (!isEnabled && state.phase !== 'idle')) {
    setPreviousFen(fen);
    setState(IDLE_STATE);
  }

  function pressSquare(square: Square): void {
    const piece = parsePlacement(fen).get(square);
    if (piece?.color === getSideToMove(fen)) {
      setState({
        phase: 'pieceSelected',
        from: square,
        piece,
        destinations: getLegalDestinations(fen, square),
      });
    } else if (state.phase === 'pieceSelected') {
      const move = { from: state.from, to: square };
      if (state.destinations.includes(square)) {
        acceptMove(state.piece, move);
      } else {
        rejectMove(state.piece, move);
      }
    }
  }

  function acceptMove(piece: Piece, move: SquarePair): void {
    if (piece.type === 'p' && /[18]/.test(move.to)) {
      setState({ phase: 'choosingPromotion', ...move });
      onSpeak(['board.choosePromotion']);
    } else {
      setState(IDLE_STATE);
      onMove?.(formatUciMove(move));
    }
  }

  function rejectMove(piece: Piece, move: SquarePair): void {
    const { lineId, attacks } = explainIllegalMove(fen, piece, move);
    setState({ phase: 'moveRejected', attacks });
    onSpeak([lineId]);
  }

  function choosePromotion(promotion: PieceSymbol | null): void {
    setState(IDLE_STATE);
    if (promotion && state.phase === 'choosingPromotion') {
      onMove?.(formatUciMove({ from: state.from, to: state.to, promotion }));
    }
  }

  return { state, pressSquare, choosePromotion };
}
