import type { TeachingMove } from '../../../contract/coachLine';
import { findCoachLineProblem } from '../../coaching/replay/findCoachLineProblem';
import type { ApiClient } from '../../services/ApiClient';
import type { VoiceCache } from '../../services/VoiceCache';
import { loadGeneratedLine } from '../../speech/loadGeneratedLine';
import type { SpeechLine } from '../../types/coach';
import type { Stop } from '../../types/game';

/** Shorter than the request timeout, because the child waits for the ranking. */
const RANKING_TIMEOUT_MS = 4000;

/** Resolves to no indexes when the server fails or is slow. */
export function fetchRanking(api: ApiClient, mistakes: readonly TeachingMove[]): Promise<number[]> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve([]), RANKING_TIMEOUT_MS);
    void api.rankStops(mistakes).then((result) => {
      clearTimeout(timeoutId);
      resolve(result.status === 'ok' ? result.value : []);
    });
  });
}

/** Returns a validated sentence about the best move of `stop`, with its audio, or else null. */
export async function fetchExplanation(
  api: ApiClient,
  voiceCache: VoiceCache,
  { fen, bestMove, bigIdeaId }: Stop,
): Promise<SpeechLine | null> {
  const teachingMove = { fen, move: bestMove, bigIdeaId };
  const result = await api.fetchCoachLine(teachingMove);
  if (result.status !== 'ok' || findCoachLineProblem(result.value, teachingMove) !== null) {
    return null;
  }
  return loadGeneratedLine(api, voiceCache, result.value);
}
