import { hash } from 'node:crypto';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { speakRequestSchema } from '../../../contract/speak';
import { RequestError } from '../RequestError';
import type { SpeechSynthesizer } from '../speech/limitSynthesis';

export const speakRoute: FastifyPluginAsyncZod<{ synthesizeSpeech: SpeechSynthesizer }> = async (
  server,
  { synthesizeSpeech },
) => {
  server.post('/v1/speak', { schema: { body: speakRequestSchema } }, async ({ body }, reply) => {
    if (body.textHash.toLowerCase() !== hash('sha256', body.text)) {
      throw new RequestError('invalidRequest', 'textHash must be the SHA-256 of text');
    }
    const mp3 = await synthesizeSpeech(body.text);
    return reply.type('audio/mpeg').send(mp3);
  });
};
