import { useServices } from '../../context/ServicesContext';
import { pickLineVariant, type SpeechLineId } from '../../curriculum/speechLines';
import { useNarration, type Narration } from '../../hooks/useNarration';
import type { PracticeRecord } from '../../progress/miniGameRound';
import { listDuePuzzles } from '../../progress/reviewSchedule';
import { MAX_STARS } from '../../progress/stars';
import type { StarCount } from '../../types/adventure';
import { PUZZLE_TYPES, type PuzzleType } from '../../types/curriculum';
import { usePracticeRecord } from './usePracticeRecord';

export type MenuEntry =
  | { type: PuzzleType; bestStars: StarCount }
  | { type: 'review'; dueCount: number; isComplete: boolean };

interface MiniGameMenu {
  entries: MenuEntry[];
  isFirstVisit: boolean;
  narration: Narration;
}

function chooseGreeting({ games }: PracticeRecord, dueCount: number): SpeechLineId {
  if (dueCount > 0) {
    return 'miniGames.reviewDue';
  }
  if (PUZZLE_TYPES.every((type) => games[type]?.bestStars === MAX_STARS)) {
    return 'miniGames.complete';
  }
  const solvedCount = Object.values(games)
    .flatMap(({ solvedCounts }) => solvedCounts)
    .reduce((total, count) => total + count, 0);
  return solvedCount === 0
    ? 'miniGames.firstVisit'
    : pickLineVariant('miniGames.welcome', solvedCount);
}

export function useMiniGameMenu(): MiniGameMenu {
  const { clock } = useServices();
  const record = usePracticeRecord();
  const { games, reviews, hasSolvedReview } = record;
  const dueCount = listDuePuzzles(reviews, clock.now()).length;
  const greetingLineId = chooseGreeting(record, dueCount);
  const narration = useNarration({ lines: [greetingLineId] });

  const entries: MenuEntry[] = PUZZLE_TYPES.map((type) => ({
    type,
    bestStars: games[type]?.bestStars ?? 0,
  }));
  if (reviews.length > 0 || hasSolvedReview) {
    entries.push({ type: 'review', dueCount, isComplete: reviews.length === 0 });
  }
  return { entries, narration, isFirstVisit: greetingLineId === 'miniGames.firstVisit' };
}
