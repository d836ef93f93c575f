import { useMemo, type ReactElement } from 'react';
import { ActivityLayout } from '../../components/layout/ActivityLayout';
import { getMiniGame } from '../../games/registry';
import { StepDots } from '../../ui/components/StepDots';
import { PuzzleBanner } from './PuzzleBanner';
import { PuzzleBoard } from './PuzzleBoard';
import { StarArc } from '../../components/rewards/StarArc';
import { useRound, type RoundOptions } from './useRound';

const STAR_ARC_WIDTH = 144;

export function MiniGameRunner(options: RoundOptions): ReactElement {
  const { round, state, narration, sendEvent } = useRound(options);
  const { puzzle, position } = state;
  const bannerContent = useMemo(
    () => getMiniGame(puzzle.type).getBanner?.(puzzle, position),
    [position, puzzle],
  );
  return (
    <ActivityLayout
      narration={narration}
      pose={state.cue.pose}
      bigIdeaId={puzzle.bigIdeaId}
      onBack={() => options.navigation.goBack()}
      headerCenter={
        state.phase === 'solved' ? (
          <StarArc isAnimated starCount={state.stars} width={STAR_ARC_WIDTH} />
        ) : (
          <StepDots stepCount={round.puzzleCount} currentIndex={round.earnedStars.length} />
        )
      }
      banner={
        bannerContent && (
          <PuzzleBanner content={bannerContent} pulsingTask={state.cue.marks?.pulsingTask} />
        )
      }
      renderBoard={(size) => (
        <PuzzleBoard
          key={puzzle.id}
          size={size}
          state={state}
          narration={narration}
          sendEvent={sendEvent}
        />
      )}
    />
  );
}
