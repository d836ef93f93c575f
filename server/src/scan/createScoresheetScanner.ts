import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { RequestError } from '../RequestError';
import { validatePhotoHeader } from './image/decodePhoto';
import type { ScanRequest } from './readScoresheet';
import type { ScanResult } from './scanWorker';
import type { ScoresheetScanner } from './ScoresheetScanner';

const MAX_THREAD_COUNT = 4;
/** A request further back in the queue would outlast the app's timeout. */
const MAX_PENDING_SCANS_PER_THREAD = 3;

/** Starts the worker threads, and resolves once the model has loaded. */
export async function createScoresheetScanner(
  threadCount = Math.min(availableParallelism(), MAX_THREAD_COUNT),
): Promise<ScoresheetScanner> {
  // ONNX Runtime reads the process's environment, which a worker thread cannot change.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const pool = new Piscina<ScanRequest, ScanResult>({
    filename: require.resolve('./scanWorker'),
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  // A worker rejects this empty request as soon as it is ready.
  await pool.run({ jpeg: new Uint8Array(), confirmedMoves: [] });
  let pendingCount = 0;

  return {
    async scanScoresheet(jpeg, confirmedMoves) {
      await validatePhotoHeader(jpeg);
      if (pendingCount >= threadCount * MAX_PENDING_SCANS_PER_THREAD) {
        throw new RequestError('busy', `${pendingCount} scans are already pending`);
      }
      pendingCount++;
      const result = await pool.run({ jpeg, confirmedMoves }).finally(() => pendingCount--);
      if (result.status === 'rejected') {
        throw new RequestError(result.code, result.message);
      }
      return result.response;
    },
    close: () => pool.close(),
  };
}
