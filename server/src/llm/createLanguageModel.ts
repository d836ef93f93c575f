import { z } from 'zod';
import { coachLineResponseSchema } from '../../../contract/coachLine';
import { RequestError } from '../RequestError';
import type { LanguageModel } from './LanguageModel';
import { buildCoachLinePrompt, buildRankingPrompt, type Prompt } from './prompts';

const MAX_COMPLETION_TOKENS = 120;
const COMPLETION_TIMEOUT_MS = 6000;

interface LanguageModelOptions {
  /** The address of an OpenAI-compatible API, ending in `/v1`. */
  baseUrl: string;
  model: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

/** A reply cut by `max_tokens` has status 200 and the `finish_reason` "length". */
const completionSchema = z.object({
  choices: z.tuple([
    z.object({ finish_reason: z.literal('stop'), message: z.object({ content: z.string() }) }),
  ]),
});

function createModelError(problem: string): RequestError {
  return new RequestError('upstreamFailed', `The language model ${problem}`);
}

async function parseReply<Reply>(response: Response, schema: z.ZodType<Reply>): Promise<Reply> {
  try {
    const [choice] = completionSchema.parse(await response.json()).choices;
    return schema.parse(JSON.parse(choice.message.content));
  } catch {
    throw createModelError(
      response.ok ? 'sent a truncated or malformed reply' : `answered HTTP ${response.status}`,
    );
  }
}

/** Calls a self-hosted llama.cpp or Ollama server. */
export function createLanguageModel({
  baseUrl,
  model,
  fetch,
}: LanguageModelOptions): LanguageModel {
  async function requestReply<Reply>(prompt: Prompt, schema: z.ZodType<Reply>): Promise<Reply> {
    const response = await fetch(`${baseUrl}/chat/completions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      signal: AbortSignal.timeout(COMPLETION_TIMEOUT_MS),
      body: JSON.stringify({
        model,
        messages: [
          { role: 'system', content: prompt.system },
          { role: 'user', content: prompt.user },
        ],
        stream: false,
        max_tokens: MAX_COMPLETION_TOKENS,
        // The same facts then give the same sentence, whose audio the app has already cached.
        temperature: 0,
        reasoning_effort: 'none',
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', schema: z.toJSONSchema(schema) },
        },
      }),
    }).catch(() => {
      throw createModelError('is unreachable or too slow');
    });
    return parseReply(response, schema);
  }

  return {
    writeCoachLine: async (bestMove) => {
      const prompt = buildCoachLinePrompt(bestMove);
      return (await requestReply(prompt, coachLineResponseSchema)).text;
    },
    rankMistakes: async (mistakes) => {
      const indexSchema = z.literal([...mistakes.keys()]);
      const schema = z.object({ ranking: z.array(indexSchema).min(1).max(mistakes.length) });
      const { ranking } = await requestReply(buildRankingPrompt(mistakes), schema);
      // llama-server does not enforce uniqueItems.
      return [...new Set(ranking)];
    },
  };
}
