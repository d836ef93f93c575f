import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SPEECH_LINE_TEXTS } from '../../src/curriculum/speechLines';
import {
  formatRecordingsModule,
  listRecordings,
  RECORDINGS_MODULE_PATH,
  VOICE_DIRECTORY,
} from './recordingList';

test('gives a line a new file name when its text changes', () => {
  const [original] = listRecordings({ 'home.greeting': 'Hello!' });

  const [edited] = listRecordings({ 'home.greeting': 'Hello again!' });

  expect(edited.fileName).not.toBe(original.fileName);
});

describe('the output of `npm run generate:voice`', () => {
  const recordings = listRecordings(SPEECH_LINE_TEXTS);

  test('has a recording of the current text of every fixed line', () => {
    const unrecordedLineIds = recordings
      .filter(({ fileName }) => !existsSync(path.join(VOICE_DIRECTORY, fileName)))
      .map(({ lineId }) => lineId);

    expect(unrecordedLineIds).toEqual([]);
  });

  test('maps every fixed line to its current recording', () => {
    expect(readFileSync(RECORDINGS_MODULE_PATH, 'utf8')).toBe(formatRecordingsModule(recordings));
  });
});
