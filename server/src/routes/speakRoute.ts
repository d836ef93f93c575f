import { hash } from 'node:crypto';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { speakRequestSchema } from '../../../contract/speak';
import { RequestError } from '../RequestError';
import type { SpeechSynthesizer } from '../speech/limitSynthesis';

/** Includes the time in the queue. */
const SYNTHESIS_TIMEOUT_MS = 7000;

export const speakRoute: FastifyPluginAsyncZod<{ synthesizeSpeech: SpeechSynthesizer }> = async (
  server,
  { synthesizeSpeech },
) => {
  server.post(
    '/v1/speak',
    { schema: { body: speakRequestSchema }, handlerTimeout: SYNTHESIS_TIMEOUT_MS },
    async ({ body, signal }, reply) => {
      if (body.textHash.toLowerCase() !== hash('sha256', body.text)) {
        throw new RequestError('invalidRequest', 'textHash must be the SHA-256 of text');
      }
      const mp3 = await synthesizeSpeech(body.text, signal);
      return reply.type('audio/mpeg').send(mp3);
    },
  );
};
