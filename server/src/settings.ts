import { z } from 'zod';

const positiveIntegerSchema = z.coerce.number().int().positive();

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LLM_BASE_URL: z
      .url({ protocol: /^https?$/ })
      .overwrite((url) => url.replace(/\/$/, ''))
      .optional(),
    LLM_MODEL: z.string().optional(),
    TRUSTED_PROXIES: z.string().default('loopback'),
    RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(300),
    SPEECH_CONCURRENCY: positiveIntegerSchema.default(2),
  })
  .refine(({ LLM_BASE_URL, LLM_MODEL }) => !LLM_BASE_URL || LLM_MODEL, {
    path: ['LLM_MODEL'],
    error: 'Required when LLM_BASE_URL is set',
  });
export type ServerSettings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. Throws an error that names each invalid variable. */
export function parseServerSettings(
  environment: Record<string, string | undefined>,
): ServerSettings {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
