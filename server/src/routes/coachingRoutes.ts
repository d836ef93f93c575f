import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { coachLineResponseSchema, teachingMoveSchema } from '../../../contract/coachLine';
import { rankStopsRequestSchema, rankStopsResponseSchema } from '../../../contract/rankStops';
import type { LanguageModel } from '../llm/LanguageModel';
import { summarizeBestMove, summarizeMistake } from '../llm/summarizeMove';
import { RequestError } from '../RequestError';

export const coachingRoutes: FastifyPluginAsyncZod<{
  languageModel: LanguageModel | null;
}> = async (server, { languageModel }) => {
  function getLanguageModel(): LanguageModel {
    if (!languageModel) {
      throw new RequestError('notConfigured', 'LLM_BASE_URL is not set');
    }
    return languageModel;
  }

  server.post(
    '/v1/coach-line',
    { schema: { body: teachingMoveSchema, response: { 200: coachLineResponseSchema } } },
    async ({ body }) => {
      const bestMove = summarizeBestMove(body);
      return { text: await getLanguageModel().writeCoachLine(bestMove) };
    },
  );

  server.post(
    '/v1/rank-stops',
    { schema: { body: rankStopsRequestSchema, response: { 200: rankStopsResponseSchema } } },
    async ({ body }) => {
      const mistakes = body.stops.map(summarizeMistake);
      return { ranking: await getLanguageModel().rankMistakes(mistakes) };
    },
  );
};
