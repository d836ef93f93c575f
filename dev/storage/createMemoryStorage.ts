import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  rows: ReadonlyMap<string, string>;
  setCapacity: (byteCount: number) => void;
}

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_ROW_BYTES = 2 * BYTES_PER_MEGABYTE;
const DEFAULT_CAPACITY_BYTES = 64 * BYTES_PER_MEGABYTE;

function countRowBytes(key: string, value: string | undefined): number {
  return value === undefined ? 0 : new TextEncoder().encode(key + value).length;
}

/** Enforces Android's limits: an oversized row fails on read, and a full database on write. */
export function createMemoryStorage(
  initialRows: Iterable<readonly [string, string]> = [],
): MemoryStorage {
  const rows = new Map(initialRows);
  let capacityBytes = DEFAULT_CAPACITY_BYTES;
  let usedBytes = [...rows].reduce((total, [key, value]) => total + countRowBytes(key, value), 0);

  function readRow(key: string): string | null {
    if (countRowBytes(key, rows.get(key)) > MAX_ROW_BYTES) {
      throw new RangeError(`row ${key} exceeds ${MAX_ROW_BYTES} bytes`);
    }
    return rows.get(key) ?? null;
  }

  function writeRow(key: string, value: string): void {
    const nextUsedBytes = usedBytes - countRowBytes(key, rows.get(key)) + countRowBytes(key, value);
    if (nextUsedBytes > capacityBytes) {
      throw new RangeError(`storage exceeds capacityBytes ${capacityBytes}`);
    }
    usedBytes = nextUsedBytes;
    rows.set(key, value);
  }

  function deleteRow(key: string): void {
    usedBytes -= countRowBytes(key, rows.get(key));
    rows.delete(key);
  }

  return {
    rows,
    setCapacity: (byteCount) => {
      capacityBytes = byteCount;
    },
    getItem: async (key) => readRow(key),
    setItem: async (key, value) => writeRow(key, value),
    removeItem: async (key) => deleteRow(key),
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readRow(key)] as const),
    multiRemove: async (keys) => keys.forEach(deleteRow),
  };
}
