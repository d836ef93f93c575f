import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { REQUEST_TIMEOUT_MS } from '../../contract/timeout';
import type { ServerDependencies } from '../../server/src/createServer';
import type { ServerSettings } from '../../server/src/settings';
import { waitForDelay } from '../../src/timing/waitForDelay';
import { CANNED_PGN, createCannedScan, FORTY_WORD_LINE } from './cannedResponses';
import { standInLanguageModel } from './standInLanguageModel';

const stubFaultSchema = z.enum(['longLine', 'illegalMove', 'timeout', 'serverError']);
type StubFault = z.infer<typeof stubFaultSchema>;

const TIMEOUT_DELAY_MS = REQUEST_TIMEOUT_MS + 1000;
/** A chime stands in for speech, so that the stub needs no Festival. */
const CANNED_AUDIO_PATH = path.join(__dirname, '../../src/assets/sounds/star.mp3');

/** Reads a comma-separated list. Throws an error that lists the valid names. */
export function parseStubFaults(text = ''): StubFault[] {
  return z.array(stubFaultSchema).parse(text.match(/[^\s,]+/g) ?? []);
}

export function createStubDependencies(
  settings: ServerSettings,
  faults: readonly StubFault[],
): ServerDependencies {
  async function applyFaults<Value>(value: Value | Promise<Value>): Promise<Value> {
    if (faults.includes('timeout')) {
      await waitForDelay(TIMEOUT_DELAY_MS);
    }
    if (faults.includes('serverError')) {
      throw new Error('STUB_FAULTS includes serverError');
    }
    return value;
  }

  return {
    settings,
    languageModel: {
      writeCoachLine: (bestMove) =>
        applyFaults(
          faults.includes('longLine')
            ? FORTY_WORD_LINE
            : standInLanguageModel.writeCoachLine(bestMove),
        ),
      rankMistakes: (mistakes) => applyFaults(standInLanguageModel.rankMistakes(mistakes)),
    },
    synthesizeSpeech: () => applyFaults(readFileSync(CANNED_AUDIO_PATH)),
    scoresheetScanner: {
      scanScoresheet: (_jpeg, confirmedMoves) =>
        applyFaults(createCannedScan(confirmedMoves, faults.includes('illegalMove'))),
      close: async () => undefined,
    },
    gameFetcher: { fetchGamePgn: () => applyFaults(CANNED_PGN) },
    logStream: process.stdout,
  };
}
