import { useEffect, useState } from 'react';
import type { PuzzleSetup, SolvedPuzzleState } from '../../coaching/puzzle/puzzleState';
import { useServices } from '../../context/ServicesContext';
import { useAdventureProgress } from '../../hooks/useAdventureProgress';
import { useFeedback } from '../../hooks/useFeedback';
import { useStableCallback } from '../../hooks/useStableCallback';
import {
  chooseNextPuzzle,
  isHigherTier,
  isLastPuzzle,
  type Round,
} from '../../progress/miniGameRound';
import { calculateMiniGameStars, MAX_STARS } from '../../progress/stars';
import { useAppDispatch } from '../../store/hooks';
import { recordSolvedPuzzle } from '../../store/miniGameThunks';
import type { PlayablePuzzle } from '../../types/miniGame';
import type { ScreenProps } from '../../types/navigation';
import { usePracticeRecord } from './usePracticeRecord';
import { usePuzzle, type PuzzleViewModel } from './usePuzzle';

export interface RoundOptions {
  navigation: ScreenProps<'MiniGame'>['navigation'];
  initialRound: Round;
  firstPuzzle: PlayablePuzzle;
}

/** Plays a round's puzzles in turn, records each score and opens Result. */
export function useRound({
  navigation,
  initialRound,
  firstPuzzle,
}: RoundOptions): PuzzleViewModel & { round: Round } {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const playFeedback = useFeedback();
  const record = usePracticeRecord();
  const hasNewReward = useAdventureProgress().ownedRewards.some(({ presented }) => !presented);
  const [round, setRound] = useState(initialRound);
  const { state, narration, sendEvent } = usePuzzle(
    { puzzle: firstPuzzle, leadingLineIds: [`${firstPuzzle.type}.welcome`] },
    finishPuzzle,
  );

  // Saved before the praise ends, so that leaving during it loses nothing.
  const saveScore = useStableCallback(({ puzzle, stars }: SolvedPuzzleState) => {
    dispatch(recordSolvedPuzzle(round, puzzle, stars));
    playFeedback('star');
  });
  useEffect(() => {
    if (state.phase === 'solved') {
      saveScore(state);
    }
  }, [saveScore, state]);

  function finishPuzzle({ puzzle, stars }: SolvedPuzzleState): PuzzleSetup | null {
    const earnedStars = [...round.earnedStars, stars];
    const nextPuzzle = chooseNextPuzzle(record, round.source, clock.now());
    const isPromoted = nextPuzzle !== null && isHigherTier(nextPuzzle, puzzle);
    if (isLastPuzzle(round) || !nextPuzzle) {
      navigation.replace('Result', {
        stars: calculateMiniGameStars(earnedStars),
        praiseLineId: isPromoted ? 'puzzle.tierRaised' : `${puzzle.type}.summary`,
        retryRoute: nextPuzzle ? ['MiniGame', round.source] : undefined,
      });
      return null;
    }
    if (hasNewReward && stars === MAX_STARS) {
      navigation.navigate('Result', { stars, praiseLineId: 'puzzle.firstTry' });
    }
    setRound({ ...round, earnedStars });
    return {
      puzzle: nextPuzzle,
      variantIndex: earnedStars.length,
      leadingLineIds: isPromoted ? ['puzzle.tierRaised'] : [],
    };
  }

  return { round, state, narration, sendEvent };
}
