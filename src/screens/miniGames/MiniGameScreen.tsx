import { useState, type ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { chooseNextPuzzle, createRound } from '../../progress/miniGameRound';
import type { ScreenProps } from '../../types/navigation';
import { MiniGameRunner } from './MiniGameRunner';
import { NoPuzzlesDueView } from './NoPuzzlesDueView';
import { usePracticeRecord } from './usePracticeRecord';

export function MiniGameScreen({ navigation, route }: ScreenProps<'MiniGame'>): ReactElement {
  const { clock } = useServices();
  const record = usePracticeRecord();
  // Read once, because every solved puzzle changes the record.
  const [{ round, puzzle }] = useState(() => {
    const now = clock.now();
    return {
      round: createRound(record, route.params, now),
      puzzle: chooseNextPuzzle(record, route.params, now),
    };
  });
  return puzzle ? (
    <MiniGameRunner navigation={navigation} initialRound={round} firstPuzzle={puzzle} />
  ) : (
    <NoPuzzlesDueView
      isComplete={record.reviews.length === 0}
      onLeave={() => navigation.goBack()}
    />
  );
}
