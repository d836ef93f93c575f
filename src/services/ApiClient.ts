import type { TeachingMove } from '../../contract/coachLine';
import type { DiagnosticsRequest } from '../../contract/diagnostics';
import type { ErrorCode } from '../../contract/errors';
import type { ScanResponse } from '../../contract/scan';
import type { SpeakRequest } from '../../contract/speak';

export type ApiResult<Value> =
  | { status: 'ok'; value: Value }
  /** The input is at fault, so the same request would fail again. */
  | { status: 'rejected'; code: ErrorCode }
  /** The server is unset, unreachable, slow, busy or failing. */
  | { status: 'unavailable' };

/** The backend. Every failure is a returned value: no method rejects. */
export interface ApiClient {
  /** `confirmedMoves` (SAN) is the corrected start of the game; it is empty for a first scan. */
  scanScoresheet: (
    jpeg: Uint8Array<ArrayBuffer>,
    confirmedMoves: readonly string[],
  ) => Promise<ApiResult<ScanResponse>>;
  fetchGamePgn: (url: string) => Promise<ApiResult<string>>;
  /** The value is the model's sentence, not yet validated. */
  fetchCoachLine: (bestMove: TeachingMove) => Promise<ApiResult<string>>;
  /** The value holds indexes into `stops`, most instructive first. */
  rankStops: (stops: readonly TeachingMove[]) => Promise<ApiResult<number[]>>;
  /** The value is mp3. */
  synthesizeSpeech: (request: SpeakRequest) => Promise<ApiResult<Uint8Array<ArrayBuffer>>>;
  /** Drops failures silently. */
  sendDiagnostics: (request: DiagnosticsRequest) => Promise<void>;
}
