import type { ZodType } from 'zod';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Size-bounded storage for data that can be fetched again. */
export interface CacheStore {
  /** Resolves to null when the entry is absent or does not match `schema`. */
  read<T>(key: string, schema: ZodType<T>): Promise<T | null>;
  /** Never rejects: an entry that cannot be written is a later cache miss. */
  write(key: string, value: unknown): Promise<void>;
  clear(): Promise<void>;
}

/** Covers and posters, addressed by name because iOS moves the app's container on update. */
export interface FileStore {
  importFile(sourceUri: string, fileName: string): Promise<void>;
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  removeFile(fileName: string): Promise<void>;
  /** Removes what `pickPhoto` and `capture` have returned. Imported copies stay. */
  removeTemporaryFiles(): Promise<void>;
}
