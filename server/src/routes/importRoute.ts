import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { importQuerySchema } from '../../../contract/import';
import type { GameFetcher } from '../sites/createGameFetcher';

export const importRoute: FastifyPluginAsyncZod<{ gameFetcher: GameFetcher }> = async (
  server,
  { gameFetcher },
) => {
  server.get(
    '/v1/import',
    { schema: { querystring: importQuerySchema } },
    async ({ query }, reply) => {
      const pgn = await gameFetcher.fetchGamePgn(query.url);
      return reply.type('application/x-chess-pgn; charset=utf-8').send(pgn);
    },
  );
};
