import { useMemo, type ReactElement } from 'react';
import { getPuzzleMarks } from '../../coaching/puzzle/puzzleCues';
import { PlayableBoard } from '../../components/board/PlayableBoard';
import { getChildColor } from '../../games/puzzleRules';
import type { Square } from '../../types/chess';
import { DURATION_MS } from '../../ui/tokens';
import { PuzzleOverlay } from './PuzzleOverlay';
import type { PuzzleViewModel } from './usePuzzle';

interface PuzzleBoardProps extends PuzzleViewModel {
  size: number;
}

const INTRO_SLIDE_DURATION_MS = 1300;

export function PuzzleBoard({ size, state, narration, sendEvent }: PuzzleBoardProps): ReactElement {
  const { puzzle, phase } = state;
  const marks = useMemo(() => getPuzzleMarks(state), [state]);
  const answerMode = puzzle.type === 'checkStop' ? 'tap' : 'move';
  const isRescueTapExpected = puzzle.type === 'rescue' && state.position.foundSquares.length === 0;
  const tapSquare = (square: Square): void => sendEvent({ type: 'squareTapped', square });
  return (
    <PlayableBoard
      fen={state.board.fen}
      size={size}
      orientation={getChildColor(puzzle)}
      marks={marks}
      defaultSquare={marks.defaultSquare}
      slideDurationMs={phase === 'playingIntro' ? INTRO_SLIDE_DURATION_MS : DURATION_MS.slowSlide}
      inputMode={phase === 'awaitingAnswer' ? answerMode : 'none'}
      onMove={(move) => sendEvent({ type: 'movePlayed', move })}
      onSquareTap={tapSquare}
      onTargetTap={
        isRescueTapExpected ? tapSquare : () => narration.playLines(['puzzle.selectPiece'])
      }
      onSelect={tapSquare}
      onSpeak={narration.playLines}
    >
      <PuzzleOverlay marks={marks} />
    </PlayableBoard>
  );
}
