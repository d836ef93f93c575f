import { expect, test, type Page } from '@playwright/test';
import { createStop, DEFAULT_NOW, DEFAULT_PROFILE_ID } from '../../dev/seed/builders';
import { seedBestStars, seedFailedStops, seedMiniGameTier } from '../../dev/seed/miniGames';
import { seedProfile, type Seed } from '../../dev/seed/seedStorage';
import { createBlockingEngine } from '../../dev/testing/createBlockingEngine';
import {
  getCorrectAnswer,
  getIncorrectAnswer,
  isTap,
  playAnswers,
  skipTimedPhases,
  submitAnswer,
  type Answer,
} from '../../dev/testing/solvePuzzle';
import { parseUciMove } from '../../src/chess/uci';
import { checkReviewMove } from '../../src/coaching/puzzle/checkReviewMove';
import { reducePuzzle } from '../../src/coaching/puzzle/puzzleReducer';
import type { PuzzleState } from '../../src/coaching/puzzle/puzzleState';
import { listTierPuzzles } from '../../src/curriculum/puzzles';
import { SPEECH_LINE_TEXTS } from '../../src/curriculum/speechLines';
import { TRANSLATIONS } from '../../src/i18n';
import { convertToReviewPuzzle } from '../../src/progress/reviewSchedule';
import { reviewScored } from '../../src/store/miniGamesSlice';
import { PUZZLE_TYPES } from '../../src/types/curriculum';
import type { PlayablePuzzle } from '../../src/types/miniGame';
import { captureScreen, getButton, getSquare, openApp } from '../appPage';

/** Longer than the timeout of any spoken line. */
const SKIP_DURATION_MS = 15_000;
const REPLY_DURATION_MS = 1500;
/** The middle tiers add several badges, and a good move that wins material. */
const CAPTURED_TIERS = [
  ...PUZZLE_TYPES.flatMap((type) => [[type, 1] as const, [type, 4] as const]),
  ['opening', 2],
  ['evenBetter', 3],
] as const;

function getCaption(page: Page, { cue, promptLineIds }: PuzzleState) {
  return page.getByText(SPEECH_LINE_TEXTS[cue.lineIds[0] ?? promptLineIds[0]], { exact: true });
}

/** Skips speech and delays until the screen shows the prompt of `state`. */
async function skipToPrompt(page: Page, state: PuzzleState) {
  await expect(async () => {
    await page.clock.fastForward(SKIP_DURATION_MS);
    await expect(getCaption(page, state)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 60_000 });
}

async function assessMove(state: PuzzleState) {
  if (state.phase !== 'assessingMove') {
    return state;
  }
  const engine = createBlockingEngine();
  const result = await checkReviewMove(engine, state.puzzle, state.move);
  return reducePuzzle(state, { type: 'moveAssessed', result });
}

/** Returns the state in which the screen next awaits an answer, or the solved state. */
async function enterAnswer(page: Page, state: PuzzleState, answer: Answer) {
  const square = isTap(answer) ? answer : parseUciMove(answer).from;
  await getSquare(page, square).click();
  // In Rescue, picking up a piece is already an answer.
  const tappedState = submitAnswer(state, square);
  if (isTap(answer) || tappedState.phase !== 'awaitingAnswer') {
    return skipTimedPhases(tappedState);
  }
  await getSquare(page, parseUciMove(answer).to).click();
  return skipTimedPhases(await assessMove(submitAnswer(tappedState, answer)));
}

/** Misses twice, then solves the puzzle. */
async function capturePuzzle(
  page: Page,
  name: string,
  puzzle: PlayablePuzzle,
  incorrectAnswer: Answer,
) {
  await getButton(page, TRANSLATIONS.miniGames.names[puzzle.type]).click();
  let state = playAnswers(puzzle);
  await captureScreen(page, `${name}-1-welcome`);
  await skipToPrompt(page, state);
  await captureScreen(page, `${name}-2-question`);

  state = await enterAnswer(page, state, incorrectAnswer);
  await page.waitForTimeout(REPLY_DURATION_MS);
  await captureScreen(page, `${name}-3-miss`);
  await skipToPrompt(page, state);
  await captureScreen(page, `${name}-4-hint`);

  state = await enterAnswer(page, state, incorrectAnswer);
  await skipToPrompt(page, state);
  await captureScreen(page, `${name}-5-reveal`);

  state = await enterAnswer(page, state, getCorrectAnswer(state));
  while (state.phase !== 'solved') {
    await skipToPrompt(page, state);
    state = await enterAnswer(page, state, getCorrectAnswer(state));
  }
  await expect(getCaption(page, state)).toBeVisible();
  await captureScreen(page, `${name}-6-solved`);
}

async function openMenu(page: Page, seeds: readonly Seed[] = []) {
  await openApp(page, [seedProfile(), ...seeds]);
  await getButton(page, 'Mini Games').click();
  await expect(getButton(page, 'Rescue')).toBeVisible();
}

for (const [type, tier] of CAPTURED_TIERS) {
  test(`captures ${type} at tier ${tier}`, async ({ page }) => {
    const [puzzle] = listTierPuzzles(type, tier);
    await openMenu(page, [seedMiniGameTier(tier)]);
    await capturePuzzle(page, `mini-game-${type}-tier${tier}`, puzzle, getIncorrectAnswer(puzzle));
  });
}

test('captures the first visit and the first reward', async ({ page }) => {
  await openMenu(page);
  await captureScreen(page, 'mini-games-first-visit');

  const state = playAnswers(listTierPuzzles('evenBetter', 1)[0]);
  await getButton(page, 'Even Better').click();
  await skipToPrompt(page, state);
  await enterAnswer(page, state, getCorrectAnswer(state));
  await captureScreen(page, 'mini-games-three-stars');

  await expect(getButton(page, 'Wear it')).toBeVisible();
  await captureScreen(page, 'mini-games-reward');
});

test('captures My Puzzles', async ({ page }) => {
  const stop = createStop();
  await openMenu(page, [
    seedMiniGameTier(2),
    seedBestStars([3, 2, 3, 1, 2]),
    seedFailedStops([stop], 1),
  ]);
  await captureScreen(page, 'mini-games-review-due');

  await capturePuzzle(page, 'mini-game-review', convertToReviewPuzzle(stop), stop.attemptedMove);
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'mini-games-review-not-due');

  await getButton(page, 'My Puzzles').click();
  await captureScreen(page, 'mini-games-nothing-due');
});

test('captures the menu and My Puzzles when everything is done', async ({ page }) => {
  const stop = createStop();
  const score = {
    profileId: DEFAULT_PROFILE_ID,
    puzzleId: stop.id,
    stars: 3,
    completedAt: DEFAULT_NOW.toISOString(),
  } as const;
  const seedReviewScore: Seed = ({ dispatch }) => dispatch(reviewScored(score));
  await openMenu(page, [
    seedMiniGameTier(2),
    seedBestStars(PUZZLE_TYPES.map(() => 3)),
    seedFailedStops([stop], 11),
    seedReviewScore,
    seedReviewScore,
    seedReviewScore,
  ]);
  await captureScreen(page, 'mini-games-all-done');

  await getButton(page, 'My Puzzles').click();
  await captureScreen(page, 'mini-games-review-complete');
});
