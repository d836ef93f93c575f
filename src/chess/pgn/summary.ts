import { parseResult, type PgnResult } from './result';
import { type PgnTags, separateTags } from './tags';

/** What a game's tags say about it. A field is null when its tag is absent or a placeholder. */
export interface PgnSummary {
  white: string | null;
  black: string | null;
  event: string | null;
  /** `YYYY-MM-DD`. */
  date: string | null;
  result: PgnResult;
  /** The start of the movetext, which identifies a game without tags. */
  movetextPreview: string;
}

const PREVIEW_LENGTH = 28;

function getKnownValue(tags: PgnTags, name: string): string | null {
  const value = tags.get(name) ?? '';
  return /^[?\s.,-]*$/.test(value) ? null : value;
}

/** Reads no moves, so it is cheap enough for each row of a game list. */
export function readPgnSummary(gameText: string): PgnSummary {
  const { tags, movetext } = separateTags(gameText);
  const dateText = getKnownValue(tags, 'date') ?? getKnownValue(tags, 'utcdate') ?? '';
  return {
    white: getKnownValue(tags, 'white'),
    black: getKnownValue(tags, 'black'),
    event: getKnownValue(tags, 'event'),
    date: /^\d{4}\D\d\d\D\d\d$/.test(dateText) ? dateText.replace(/\D/g, '-') : null,
    result: parseResult(tags.get('result') ?? ''),
    movetextPreview: `${movetext.trim().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}…`,
  };
}
