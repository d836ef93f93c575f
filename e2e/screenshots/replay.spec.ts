import { expect, test, type Page } from '@playwright/test';
import { createGameRecord, createStop } from '../../dev/seed/builders';
import { seedGameRecord, seedProfile } from '../../dev/seed/seedStorage';
import { SPEECH_LINE_TEXTS, type SpeechLineId } from '../../src/curriculum/speechLines';
import type { GameRecord } from '../../src/types/game';
import { captureScreen, getButton, openApp } from '../appPage';

/** White leaves a knight, a bishop and the queen to be taken. */
const SAN_MOVES = 'e4 e5 Nf3 Nc6 Bc4 Bc5 Ng5 Qxg5 O-O Qg6 Ba6 bxa6 Qg4 Qxg4'.split(' ');
const LONGEST_GENERATED_LINE =
  'Your brave little bishop comes out to play, and that really helps your team. ' +
  'Always look carefully before you move. Remember: can they take it?';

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

test('captures recent games and a generated line of 25 words', async ({ page }) => {
  await page.route('**/v1/coach-line', (route) =>
    route.fulfill({ json: { text: LONGEST_GENERATED_LINE } }),
  );
  await page.route('**/v1/speak', (route) => route.fulfill({ path: 'src/assets/sounds/star.mp3' }));
  const records = [
    createGameRecord({ stops: [createStop()] }),
    createGameRecord({
      id: 'game-2',
      playedAt: '2027-01-12T10:00Z',
      sanMoves: SAN_MOVES,
      reviewed: true,
    }),
    createGameRecord({ id: 'game-3', playedAt: '2027-01-11T10:00Z', childColor: 'b' }),
  ];
  await openApp(page, [seedProfile(), ...records.map(seedGameRecord)]);
  await getButton(page, 'Play').click();
  await expect(getButton(page, /^Replay the game/)).toHaveCount(3);
  await captureScreen(page, 'replay-recent-games');

  await getButton(page, /^Replay the game/)
    .first()
    .click();
  await getButton(page, 'Show me').click();
  await page.getByText(/^Your brave little bishop/).waitFor();
  await captureScreen(page, 'replay-generated-line');
});
