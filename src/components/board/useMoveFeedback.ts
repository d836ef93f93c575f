import { useEffect, useRef } from 'react';
import { parsePlacement } from '../../chess/fen';
import { useFeedback } from '../../hooks/useFeedback';

/** Plays the move or capture effect whenever the pieces of `fen` change. */
export function useMoveFeedback(fen: string): void {
  const playFeedback = useFeedback();
  const [placementField] = fen.split(' ');
  const previousPlacementField = useRef(placementField);

  useEffect(() => {
    if (previousPlacementField.current !== placementField) {
      const isCapture =
        parsePlacement(placementField).size < parsePlacement(previousPlacementField.current).size;
      previousPlacementField.current = placementField;
      playFeedback(isCapture ? 'capture' : 'move');
    }
  }, [placementField, playFeedback]);
}
