import type { ErrorCode } from '../../../contract/errors';
import type { ScanResponse } from '../../../contract/scan';
import { RequestError } from '../RequestError';
import { readScoresheet, type ScanRequest } from './readScoresheet';
import { loadRecognizer, type Recognizer } from './recognition/loadRecognizer';

/** A RequestError travels as a value, because its class does not survive the thread boundary. */
export type ScanResult =
  | { status: 'ok'; response: ScanResponse }
  | { status: 'rejected'; code: ErrorCode; message: string };

async function handleRequest(recognize: Recognizer, request: ScanRequest): Promise<ScanResult> {
  try {
    return { status: 'ok', response: await readScoresheet(recognize, request) };
  } catch (error) {
    if (error instanceof RequestError) {
      return { status: 'rejected', code: error.code, message: error.message };
    }
    throw error;
  }
}

// Piscina gives a worker no task until its exported promise has resolved.
export default loadRecognizer().then(
  (recognize) => (request: ScanRequest) => handleRequest(recognize, request),
);
