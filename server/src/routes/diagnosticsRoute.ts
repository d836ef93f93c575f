import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { diagnosticsRequestSchema } from '../../../contract/diagnostics';

export const diagnosticsRoute: FastifyPluginAsyncZod = async (server) => {
  server.post(
    '/v1/diagnostics',
    { schema: { body: diagnosticsRequestSchema } },
    (request, reply) => {
      request.log.info(request.body, 'diagnostic event');
      reply.code(204).send();
    },
  );
};
