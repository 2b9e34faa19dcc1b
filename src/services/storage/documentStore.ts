import { z, type ZodType } from 'zod';

import type { CacheStore, KeyValueStore } from '../interfaces/storage';

const SCHEMA_VERSION = 1;

/** Appended to the key of an unreadable value, to give the key that is used in its stead. */
const SUCCESSOR_SUFFIX = '~';

const envelopeSchema = z.object({ version: z.literal(SCHEMA_VERSION), data: z.unknown() });

function parseDocument<T>(text: string, schema: ZodType<T>): T | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return null;
  }
}

export type DocumentStore = ReturnType<typeof createDocumentStore>;

/**
 * Versioned, validated JSON values. A value that is corrupt, or from a newer release, is reported
 * through `onUnreadable` and left in place: later writes to its key go to a successor key.
 */
export function createDocumentStore(
  keyValueStore: KeyValueStore,
  cache: CacheStore,
  onUnreadable: (key: string) => void,
) {
  const unreadableKeys = new Set<string>();

  function getWritableKey(key: string): string {
    return unreadableKeys.has(key) ? getWritableKey(key + SUCCESSOR_SUFFIX) : key;
  }

  async function read<T>(key: string, schema: ZodType<T>): Promise<T | null> {
    const text = await keyValueStore.getItem(key);
    const document = text === null ? null : parseDocument(text, schema);
    if (text === null || document !== null) {
      unreadableKeys.delete(key);
      return document;
    }
    unreadableKeys.add(key);
    onUnreadable(key);
    return read(key + SUCCESSOR_SUFFIX, schema);
  }

  async function write(key: string, data: unknown): Promise<void> {
    const writableKey = getWritableKey(key);
    const text = JSON.stringify({ version: SCHEMA_VERSION, data });
    try {
      await keyValueStore.setItem(writableKey, text);
    } catch {
      // The usual cause is a full store, and cached places can be fetched again.
      await cache.clear();
      await keyValueStore.setItem(writableKey, text);
    }
  }

  /** Reads the documents of `keys`, leaving out those that are absent or unreadable. */
  async function readAll<T>(keys: readonly string[], schema: ZodType<T>): Promise<T[]> {
    const documents = await Promise.all(keys.map((key) => read(key, schema)));
    return documents.filter((document) => document !== null);
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await keyValueStore.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix) && !key.endsWith(SUCCESSOR_SUFFIX));
  }

  async function remove(key: string): Promise<void> {
    await keyValueStore.multiRemove([getWritableKey(key)]);
  }

  /** Call it before removing unreadable values: a successor is found only through its original. */
  function resetUnreadableKeys(): void {
    unreadableKeys.clear();
  }

  return { read, readAll, write, listKeys, remove, resetUnreadableKeys };
}
