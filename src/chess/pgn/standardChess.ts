import { STANDARD_START_FEN } from '../fen';
import type { PgnTags } from './tags';

const STANDARD_VARIANT_PATTERN = /^(standard|normal|classical|from ?position|[?-])? ?(chess)?$/i;

/** Compares placement, side to move and castling rights; exporters disagree on the counters. */
export function isStandardStart(fen: string): boolean {
  const standardFields = STANDARD_START_FEN.split(' ');
  return fen === '' || fen.split(' ', 3).every((field, index) => field === standardFields[index]);
}

/** Returns null when `tags` describe standard chess from the standard start. */
export function findNonStandardReason(tags: PgnTags): 'variant' | 'nonStandardStart' | null {
  if (!STANDARD_VARIANT_PATTERN.test(tags.get('variant') ?? '')) {
    return 'variant';
  }
  return isStandardStart(tags.get('fen') ?? '') ? null : 'nonStandardStart';
}
