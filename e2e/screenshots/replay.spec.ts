import { expect, test, type Page } from '@playwright/test';
import { createGameRecord } from '../../dev/seed/builders';
import { seedGameRecord, seedProfile } from '../../dev/seed/seedStorage';
import { SPEECH_LINE_TEXTS, type SpeechLineId } from '../../src/curriculum/speechLines';
import type { GameRecord } from '../../src/types/game';
import { captureScreen, getButton, openApp } from '../appPage';

/** White leaves a knight, a bishop and the queen to be taken. */
const SAN_MOVES = 'e4 e5 Nf3 Nc6 Bc4 Bc5 Ng5 Qxg5 O-O Qg6 Ba6 bxa6 Qg4 Qxg4'.split(' ');

async function openReplay(page: Page, record: GameRecord) {
  await openApp(page, [seedProfile(), seedGameRecord(record)]);
  await getButton(page, 'Play').click();
  await getButton(page, /^Replay the game/).click();
}

async function captureAtLine(page: Page, lineId: SpeechLineId, name: string) {
  await page.getByText(SPEECH_LINE_TEXTS[lineId]).waitFor({ timeout: 60_000 });
  await captureScreen(page, name);
}

test('captures a replay with three stops', async ({ page }) => {
  await openReplay(page, createGameRecord({ source: 'imported', sanMoves: SAN_MOVES }));
  await captureAtLine(page, 'replay.preparing', 'replay-analysis');
  await captureAtLine(page, 'replay.mistake.hangingPiece', 'replay-mistake');
  await captureAtLine(page, 'replay.question', 'replay-question');

  await getButton(page, 'Show me').click();
  await expect(page.getByLabel(/^Arrow from/)).toBeAttached();
  await captureScreen(page, 'replay-reveal');
  await captureAtLine(page, 'replay.question', 'replay-second-stop');
});

test('captures the end of a replay for Black', async ({ page }) => {
  await openReplay(page, createGameRecord({ childColor: 'b', sanMoves: SAN_MOVES }));
  await expect(getButton(page, 'Done')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'replay-finished');
});

test('captures a game that cannot be opened', async ({ page }) => {
  await openReplay(page, createGameRecord({ pgn: '[Result "*"]\n\n1. e5 *' }));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'replay-failure');
});
