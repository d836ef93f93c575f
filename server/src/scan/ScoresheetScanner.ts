import type { ScanResponse } from '../../../contract/scan';

export interface ScoresheetScanner {
  /**
   * Reads the game in a photo. The result starts with `confirmedMoves` (SAN).
   * Rejects with a RequestError when the photo or `confirmedMoves` is invalid, or the queue is full.
   */
  scanScoresheet(jpeg: Buffer, confirmedMoves: string[]): Promise<ScanResponse>;
  close(): Promise<void>;
}
