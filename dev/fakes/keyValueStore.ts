import { type InstrumentedKeyValueStore, instrumentKeyValueStore } from './instrumentKeyValueStore';

const MEGABYTE = 1024 * 1024;

interface StorageLimits {
  maxRowBytes: number;
  maxTotalBytes: number;
}

/** AsyncStorage's default limits on Android. */
export const ANDROID_STORAGE_LIMITS: StorageLimits = {
  maxRowBytes: 2 * MEGABYTE,
  maxTotalBytes: 6 * MEGABYTE,
};

export interface MemoryKeyValueStore extends InstrumentedKeyValueStore {
  /** The stored values. Access through this map is neither recorded nor limited. */
  entries: Map<string, string>;
}

interface MemoryKeyValueStoreOptions {
  /** Copied, so that a second store can start from the contents of a first. */
  entries?: Iterable<readonly [string, string]>;
  limits?: StorageLimits;
}

const getRowBytes = (key: string, value: string) => new TextEncoder().encode(key + value).length;

export function createMemoryKeyValueStore({
  entries: initialEntries = [],
  limits,
}: MemoryKeyValueStoreOptions = {}): MemoryKeyValueStore {
  const entries = new Map(initialEntries);
  // Encoding every row again on each write would make a long simulated drive quadratic.
  const measuredRows = new Map<string, { value: string; bytes: number }>();

  function getStoredRowBytes(key: string, value: string): number {
    let row = measuredRows.get(key);
    if (row?.value !== value) {
      row = { value, bytes: getRowBytes(key, value) };
      measuredRows.set(key, row);
    }
    return row.bytes;
  }

  function findLimitError(key: string, value: string): Error | null {
    if (!limits) return null;
    const rowBytes = getRowBytes(key, value);
    if (rowBytes > limits.maxRowBytes) {
      return new RangeError(`Row "${key}" has ${rowBytes} bytes, above ${limits.maxRowBytes}`);
    }
    let totalBytes = rowBytes;
    for (const [otherKey, otherValue] of entries) {
      if (otherKey !== key) totalBytes += getStoredRowBytes(otherKey, otherValue);
    }
    return totalBytes > limits.maxTotalBytes
      ? new RangeError(`The store would have ${totalBytes} bytes, above ${limits.maxTotalBytes}`)
      : null;
  }

  const store = instrumentKeyValueStore({
    getItem: (key) => Promise.resolve(entries.get(key) ?? null),
    setItem(key, value) {
      const limitError = findLimitError(key, value);
      if (limitError) return Promise.reject(limitError);
      entries.set(key, value);
      return Promise.resolve();
    },
    multiRemove(keys) {
      for (const key of keys) entries.delete(key);
      return Promise.resolve();
    },
    getAllKeys: () => Promise.resolve([...entries.keys()]),
  });
  return { ...store, entries };
}
