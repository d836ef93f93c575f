import { setTimeout } from 'node:timers/promises';
import Fastify from 'fastify';

export interface MockLanguageModel {
  /** The variables that point the production server at this mock. */
  environment: { LLM_BASE_URL: string; LLM_MODEL: string };
  close: () => Promise<void>;
}

/** Serves llama-server's chat API on loopback. Its one reply holds both `text` and a ranking. */
export async function startMockLanguageModel(
  text: string,
  latencyMs: number,
): Promise<MockLanguageModel> {
  const server = Fastify({ forceCloseConnections: true });
  server.post('/v1/chat/completions', async () => {
    await setTimeout(latencyMs);
    const content = JSON.stringify({ text, ranking: [0] });
    return { choices: [{ finish_reason: 'stop', message: { role: 'assistant', content } }] };
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    environment: { LLM_BASE_URL: `${origin}/v1`, LLM_MODEL: 'mock' },
    close: () => server.close(),
  };
}
