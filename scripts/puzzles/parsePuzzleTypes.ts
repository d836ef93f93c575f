import { PUZZLE_TYPES, type PuzzleType } from '../../src/types/curriculum';

/** Returns every type when `names` is empty. */
export function parsePuzzleTypes(names: readonly string[]): readonly PuzzleType[] {
  const types = names.map((name) => {
    const type = PUZZLE_TYPES.find((candidate) => candidate === name);
    if (!type) {
      throw new RangeError(`type must be one of ${PUZZLE_TYPES.join(', ')}, received ${name}`);
    }
    return type;
  });
  return types.length > 0 ? types : PUZZLE_TYPES;
}
