import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createArrows } from '../../chess/boardMarks';
import { getSideToMove } from '../../chess/fen';
import { findCheckedKing } from '../../chess/rules';
import type { BoardInputMode } from '../../types/board';
import type { Square } from '../../types/chess';
import { Chessboard, type BoardDisplayProps } from './Chessboard';
import { PromotionChooser } from './PromotionChooser';
import { useMoveFeedback } from './useMoveFeedback';
import { useMoveInput, type MoveInputProps } from './useMoveInput';

interface PlayableBoardProps extends BoardDisplayProps, MoveInputProps {
  inputMode: BoardInputMode;
  onSquareTap?: (square: Square) => void;
}

/** The board of every activity: adds move input, promotion, check and move sounds to `Chessboard`. */
export function PlayableBoard({
  inputMode,
  defaultSquare,
  onMove,
  onIllegalMove,
  onSelect,
  onTargetTap,
  onSquareTap,
  onSpeak,
  marks,
  ...displayProps
}: PlayableBoardProps): ReactElement {
  const { fen, size } = displayProps;
  const { state, pressSquare, choosePromotion } = useMoveInput({
    fen,
    isEnabled: inputMode === 'move',
    defaultSquare,
    onMove,
    onIllegalMove,
    onSelect,
    onTargetTap,
    onSpeak,
  });
  const checkSquare = useMemo(() => findCheckedKing(fen), [fen]);
  useMoveFeedback(fen);

  function handleSquarePress(square: Square): void {
    if (inputMode === 'move') {
      pressSquare(square);
    } else if (inputMode === 'tap') {
      onSquareTap?.(square);
    }
  }

  const attacks = state.phase === 'moveRejected' ? state.attacks : [];
  const attackArrows = createArrows(attacks, 'threat');
  return (
    <View>
      <Chessboard
        {...displayProps}
        marks={{
          // On a dimmed board a worried king could give the answer away.
          checkSquare: marks.isDimmed ? null : checkSquare,
          ...marks,
          isDimmed: marks.isDimmed || state.phase === 'choosingPromotion',
          arrows: attackArrows.length > 0 ? attackArrows : marks.arrows,
        }}
        selectedSquare={'from' in state ? state.from : null}
        destinationSquares={state.phase === 'pieceSelected' ? state.destinations : []}
        draggableColor={inputMode === 'move' ? getSideToMove(fen) : null}
        onSquarePress={handleSquarePress}
      />
      {state.phase === 'choosingPromotion' && (
        <PromotionChooser color={getSideToMove(fen)} boardSize={size} onChoose={choosePromotion} />
      )}
    </View>
  );
}
