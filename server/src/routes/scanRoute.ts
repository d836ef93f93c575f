import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { MAX_PHOTO_BYTES, scanQuerySchema, scanResponseSchema } from '../../../contract/scan';
import { RequestError } from '../RequestError';
import type { ScoresheetScanner } from '../scan/ScoresheetScanner';

export const scanRoute: FastifyPluginAsyncZod<{ scoresheetScanner: ScoresheetScanner }> = async (
  server,
  { scoresheetScanner },
) => {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, jpeg, done) =>
    done(null, jpeg),
  );
  server.addHook('onClose', () => scoresheetScanner.close());

  server.post(
    '/v1/scan',
    {
      schema: { querystring: scanQuerySchema, response: { 200: scanResponseSchema } },
      bodyLimit: MAX_PHOTO_BYTES,
    },
    async ({ body, query }) => {
      if (!Buffer.isBuffer(body)) {
        throw new RequestError('invalidImage', 'The request body must be a JPEG');
      }
      const confirmedMoves = query.confirmedMoves ? query.confirmedMoves.split(',') : [];
      return scoresheetScanner.scanScoresheet(body, confirmedMoves);
    },
  );
};
