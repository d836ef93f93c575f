import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { synthesizeWithFestival } from './festival';

/** MPEG-1 Layer III at 48 kbit/s and 32 kHz. */
const MP3_FRAME_HEADER = 'fffb38';
const BYTES_PER_SECOND = 6000;

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'voice'));

afterAll(() => {
  rmSync(temporaryDirectory, { recursive: true });
});

test('synthesizes a sentence as more than a second of mp3', async () => {
  const mp3 = await synthesizeWithFestival('Which piece is in danger?');

  expect(mp3.toString('hex', 0, 3)).toBe(MP3_FRAME_HEADER);
  expect(mp3.length).toBeGreaterThan(BYTES_PER_SECOND);
});

test('pronounces a curly apostrophe like a straight one', async () => {
  const expectedMp3 = await synthesizeWithFestival("Let's check. I'm Pim.");

  const mp3 = await synthesizeWithFestival('Let’s check. I’m Pim.');

  expect(mp3.equals(expectedMp3)).toBe(true);
});

test('reads shell and Scheme syntax aloud instead of evaluating it', async () => {
  const markerPath = path.join(temporaryDirectory, 'marker');

  await synthesizeWithFestival(`") (system "touch ${markerPath}") $(touch ${markerPath})`);

  expect(existsSync(markerPath)).toBe(false);
});
