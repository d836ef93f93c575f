import { z } from 'zod';

const MAX_SPEECH_TEXT_LENGTH = 200;

/** `POST /v1/speak` answers with mp3. */
export const speakRequestSchema = z.strictObject({
  /** The SHA-256 of `text` in UTF-8, as hexadecimal. */
  textHash: z.hash('sha256'),
  text: z.string().max(MAX_SPEECH_TEXT_LENGTH).regex(/[a-z]/i, 'must contain a letter'),
});
export type SpeakRequest = z.infer<typeof speakRequestSchema>;
