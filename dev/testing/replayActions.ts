import { screen } from '@testing-library/react-native';
import { SPEECH_LINE_TEXTS, type SpeechLineId } from '../../src/curriculum/speechLines';
import type { GameRecord } from '../../src/types/game';
import { createGameRecord, createStop } from '../seed/builders';
import { seedGameRecord, seedProfile } from '../seed/seedStorage';
import type { FakeServices } from './createFakeServices';
import { renderApp } from './renderApp';
import { advanceTime, pressButton } from './userActions';

interface ReplayOptions {
  /** By default, a played game whose one stop is 3. Ng5, with the best move f1b5. */
  record?: GameRecord;
  services?: FakeServices;
}

const POLL_INTERVAL_MS = 100;
const CAPTION_TIMEOUT_MS = 30_000;

export async function openReplay({
  record = createGameRecord({ stops: [createStop()] }),
  services,
}: ReplayOptions = {}): Promise<FakeServices> {
  const appServices = await renderApp({ seeds: [seedProfile(), seedGameRecord(record)], services });
  await pressButton('Play');
  await pressButton(/^Replay the game/);
  return appServices;
}

/** Advances fake time until the caption shows the fixed line `lineId`. */
export async function advanceToLine(lineId: SpeechLineId): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < CAPTION_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    if (screen.queryByText(SPEECH_LINE_TEXTS[lineId])) {
      return;
    }
    await advanceTime(POLL_INTERVAL_MS);
  }
  throw new Error(`expected the caption of ${lineId} within ${CAPTION_TIMEOUT_MS} ms`);
}
