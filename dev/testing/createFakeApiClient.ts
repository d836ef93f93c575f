import type { ApiClient } from '../../src/services/ApiClient';

const UNAVAILABLE = { status: 'unavailable' };

/** Every call is `unavailable` until a test sets a result with `mockResolvedValue`. */
export function createFakeApiClient(): jest.Mocked<ApiClient> {
  return {
    scanScoresheet: jest.fn().mockResolvedValue(UNAVAILABLE),
    fetchGamePgn: jest.fn().mockResolvedValue(UNAVAILABLE),
    fetchCoachLine: jest.fn().mockResolvedValue(UNAVAILABLE),
    rankStops: jest.fn().mockResolvedValue(UNAVAILABLE),
    synthesizeSpeech: jest.fn().mockResolvedValue(UNAVAILABLE),
    sendDiagnostics: jest.fn().mockResolvedValue(undefined),
  };
}
