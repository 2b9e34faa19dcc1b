import { Mutex } from 'async-mutex';

import type { CacheStore, KeyValueStore } from '../interfaces/storage';

const CACHE_PREFIX = 'cache:';
/** Keys of any other version are removed at launch. */
const VERSION_PREFIX = `${CACHE_PREFIX}v1:`;
const USAGE_KEY_PATTERN = new RegExp(`^${VERSION_PREFIX}usage:(\\d+):(\\d+):([^]*)$`);

/** Android cannot read a row of about 2 MB. */
const DEFAULT_LIMITS = { maxTotalBytes: 12_000_000, maxValueBytes: 1_000_000 };

interface CacheEntry {
  byteCount: number;
  /** More than one only after a write that did not complete. */
  usageKeys: string[];
}

const getValueKey = (key: string) => `${VERSION_PREFIX}value:${key}`;
const countBytes = (text: string) => new TextEncoder().encode(text).length;

/**
 * The size and last use of each entry. Both are stored in the name of an empty usage key, so
 * `getAllKeys` restores the index and no index value is rewritten as the cache grows.
 */
class UsageIndex {
  /** Least recently used first. */
  readonly entries = new Map<string, CacheEntry>();
  totalBytes = 0;
  private nextSequence = 0;

  constructor(storedKeys: readonly string[]) {
    const matches = storedKeys
      .map((storedKey) => USAGE_KEY_PATTERN.exec(storedKey))
      .filter((match) => match !== null)
      .sort((first, second) => Number(first[1]) - Number(second[1]));
    for (const [usageKey, sequence, byteCount, key = ''] of matches) {
      this.addUsage(key, usageKey, Number(byteCount));
      this.nextSequence = Number(sequence) + 1;
    }
  }

  createUsageKey(key: string, byteCount: number): string {
    return `${VERSION_PREFIX}usage:${this.nextSequence++}:${byteCount}:${key}`;
  }

  /** Counts the larger size, because either value may be the stored one. */
  addUsage(key: string, usageKey: string, byteCount: number): void {
    const previous = this.entries.get(key);
    this.setEntry(key, {
      byteCount: Math.max(byteCount, previous?.byteCount ?? 0),
      usageKeys: [...(previous?.usageKeys ?? []), usageKey],
    });
  }

  setEntry(key: string, entry: CacheEntry): void {
    this.deleteEntry(key);
    this.entries.set(key, entry);
    this.totalBytes += entry.byteCount;
  }

  deleteEntry(key: string): void {
    this.totalBytes -= this.entries.get(key)?.byteCount ?? 0;
    this.entries.delete(key);
  }
}

export function createCacheStore(store: KeyValueStore, limits = DEFAULT_LIMITS): CacheStore {
  const mutex = new Mutex();
  let loadedIndex: UsageIndex | null = null;

  async function listCacheKeys(): Promise<string[]> {
    return (await store.getAllKeys()).filter((storedKey) => storedKey.startsWith(CACHE_PREFIX));
  }

  async function loadIndex(): Promise<UsageIndex> {
    const storedKeys = await listCacheKeys();
    const index = new UsageIndex(storedKeys);
    const indexedKeys = new Set(
      [...index.entries].flatMap(([key, { usageKeys }]) => [getValueKey(key), ...usageKeys]),
    );
    await store.multiRemove(storedKeys.filter((storedKey) => !indexedKeys.has(storedKey)));
    return index;
  }

  function runWithIndex<T>(operation: (index: UsageIndex) => Promise<T>): Promise<T> {
    return mutex.runExclusive(async () => operation((loadedIndex ??= await loadIndex())));
  }

  /** Stores the usage key before `text`, so that no stored value is ever uncounted. */
  async function recordUse(index: UsageIndex, key: string, byteCount: number, text?: string) {
    const previousUsageKeys = index.entries.get(key)?.usageKeys ?? [];
    const usageKey = index.createUsageKey(key, byteCount);
    await store.setItem(usageKey, '');
    index.addUsage(key, usageKey, byteCount);
    if (text !== undefined) await store.setItem(getValueKey(key), text);
    await store.multiRemove(previousUsageKeys);
    index.setEntry(key, { byteCount, usageKeys: [usageKey] });
  }

  async function evictEntries(index: UsageIndex, writtenKey: string, byteCount: number) {
    const addedBytes = byteCount - (index.entries.get(writtenKey)?.byteCount ?? 0);
    for (const [key, { usageKeys }] of index.entries) {
      if (index.totalBytes + addedBytes <= limits.maxTotalBytes) return;
      if (key === writtenKey) continue;
      await store.multiRemove([getValueKey(key), ...usageKeys]);
      index.deleteEntry(key);
    }
  }

  async function readText(index: UsageIndex, key: string): Promise<string | null> {
    const entry = index.entries.get(key);
    if (!entry) return null;
    // A full disk must not hide a value that is still readable.
    await recordUse(index, key, entry.byteCount).catch(() => undefined);
    return store.getItem(getValueKey(key));
  }

  async function writeText(index: UsageIndex, key: string, text: string): Promise<void> {
    const byteCount = countBytes(getValueKey(key) + text);
    if (byteCount > limits.maxValueBytes) return;
    await evictEntries(index, key, byteCount);
    await recordUse(index, key, byteCount, text);
  }

  return {
    async read(key, schema) {
      try {
        const text = await runWithIndex((index) => readText(index, key));
        return text === null ? null : schema.parse(JSON.parse(text));
      } catch {
        return null;
      }
    },

    write: (key, value) =>
      runWithIndex((index) => writeText(index, key, JSON.stringify(value))).catch(() => undefined),

    clear: () =>
      mutex.runExclusive(async () => {
        loadedIndex = null;
        await store.multiRemove(await listCacheKeys());
      }),
  };
}
