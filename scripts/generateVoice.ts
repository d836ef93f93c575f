import { readdir, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import PQueue from 'p-queue';
import { synthesizeWithFestival } from '../server/src/speech/festival';
import { SPEECH_LINE_TEXTS } from '../src/curriculum/speechLines';
import {
  formatRecordingsModule,
  listRecordings,
  type Recording,
  RECORDINGS_MODULE_PATH,
  VOICE_DIRECTORY,
} from './voice/recordingList';

async function writeRecording({ text, fileName }: Recording): Promise<void> {
  await writeFile(path.join(VOICE_DIRECTORY, fileName), await synthesizeWithFestival(text));
}

/** Records each new or changed fixed line and deletes the recordings that no line uses. */
async function main(): Promise<void> {
  const recordings = listRecordings(SPEECH_LINE_TEXTS);
  const expectedFileNames = new Set(recordings.map(({ fileName }) => fileName));
  const fileNames = (await readdir(VOICE_DIRECTORY)).filter((name) => name.endsWith('.mp3'));
  const missingRecordings = recordings.filter(({ fileName }) => !fileNames.includes(fileName));
  const staleFileNames = fileNames.filter((fileName) => !expectedFileNames.has(fileName));

  const queue = new PQueue({ concurrency: availableParallelism() });
  await queue.addAll(missingRecordings.map((recording) => () => writeRecording(recording)));
  // In this order the module never refers to a missing file, so a running bundler does not fail.
  await writeFile(RECORDINGS_MODULE_PATH, formatRecordingsModule(recordings));
  await Promise.all(staleFileNames.map((fileName) => rm(path.join(VOICE_DIRECTORY, fileName))));

  console.log(
    `${recordings.length} lines: ${missingRecordings.length} recorded, ${staleFileNames.length} removed`,
  );
}

void main();
