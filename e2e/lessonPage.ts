import { expect, type Page } from '@playwright/test';
import { seedPathProgress } from '../dev/seed/adventure';
import { seedProfile, type Seed } from '../dev/seed/seedStorage';
import { listStepAnswers } from '../dev/testing/solveLesson';
import { LESSONS, type LessonStepId } from '../src/curriculum/lessons';
import { getFixedLine, type SpeechLineId } from '../src/curriculum/speechLines';
import type { LessonId } from '../src/types/adventure';
import { getButton, getSquare, openApp, playMove } from './appPage';

export async function openPath(
  page: Page,
  completedNodeCount: number,
  seeds: readonly Seed[] = [],
): Promise<void> {
  await openApp(page, [seedProfile(), seedPathProgress(completedNodeCount), ...seeds]);
  await getButton(page, 'Path').click();
}

export async function openCurrentNode(page: Page): Promise<void> {
  await getButton(page, /ready to play$/).click();
}

export async function waitForCaption(page: Page, lineId: SpeechLineId): Promise<void> {
  await expect(page.getByText(getFixedLine(lineId).text)).toBeVisible();
}

export async function answerStep(
  page: Page,
  lessonId: LessonId,
  stepId: LessonStepId,
): Promise<void> {
  for (const event of listStepAnswers(lessonId, stepId)) {
    if (event.type === 'squareTapped') {
      await getSquare(page, event.square).click();
    } else if (event.type === 'movePlayed') {
      await playMove(page, event.move);
    }
  }
}

/** Answers every step from `firstStepIndex` on, and waits for the result screen. */
export async function finishLesson(
  page: Page,
  lessonId: LessonId,
  firstStepIndex = 0,
): Promise<void> {
  for (const step of LESSONS[lessonId].steps.slice(firstStepIndex)) {
    await waitForCaption(page, `lesson.${step.id}.prompt`);
    await answerStep(page, lessonId, step.id);
  }
  await waitForCaption(page, `lesson.${lessonId}.summary`);
}
