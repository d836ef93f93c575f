import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { coachLineResponseSchema, teachingMoveSchema } from '../../../contract/coachLine';
import { rankStopsRequestSchema, rankStopsResponseSchema } from '../../../contract/rankStops';
import type { LanguageModel } from '../llm/LanguageModel';
import { summarizeBestMove, summarizeMistake } from '../llm/summarizeMove';
import { RequestError } from '../RequestError';

/** A self-hosted model has only a few slots, so further requests would time out in its queue. */
export const MAX_OPEN_MODEL_REQUESTS = 8;

export const coachingRoutes: FastifyPluginAsyncZod<{
  languageModel: LanguageModel | null;
}> = async (server, { languageModel }) => {
  let openRequestCount = 0;

  async function callModel<Reply>(
    requestReply: (model: LanguageModel) => Promise<Reply>,
  ): Promise<Reply> {
    if (!languageModel) {
      throw new RequestError('notConfigured', 'LLM_BASE_URL is not set');
    }
    if (openRequestCount >= MAX_OPEN_MODEL_REQUESTS) {
      throw new RequestError(
        'busy',
        `${openRequestCount} language model requests are already open`,
      );
    }
    openRequestCount += 1;
    try {
      return await requestReply(languageModel);
    } finally {
      openRequestCount -= 1;
    }
  }

  server.post(
    '/v1/coach-line',
    { schema: { body: teachingMoveSchema, response: { 200: coachLineResponseSchema } } },
    async ({ body }) => ({
      text: await callModel((model) => model.writeCoachLine(summarizeBestMove(body))),
    }),
  );

  server.post(
    '/v1/rank-stops',
    { schema: { body: rankStopsRequestSchema, response: { 200: rankStopsResponseSchema } } },
    async ({ body }) => ({
      ranking: await callModel((model) => model.rankMistakes(body.stops.map(summarizeMistake))),
    }),
  );
};
