import type { KeyValueStore } from '../../src/services/interfaces/storage';

export type WriteRecord =
  { type: 'set'; key: string; valueLength: number } | { type: 'remove'; keys: readonly string[] };

export interface InstrumentedKeyValueStore extends KeyValueStore {
  /** The key of each `getItem` call. */
  reads: string[];
  /** Each `setItem` and `multiRemove` call that succeeded. */
  writes: WriteRecord[];
  /** Rejects the `writeNumber`th write from now; 1 is the next write. */
  failWriteOnce(writeNumber?: number): void;
  /** Rejects the `writeNumber`th write from now and every later one, as if the app were killed. */
  failWritesFrom(writeNumber?: number): void;
  clearFailure(): void;
}

/** Adds call records and failure injection to `store`. */
export function instrumentKeyValueStore(store: KeyValueStore): InstrumentedKeyValueStore {
  const reads: string[] = [];
  const writes: WriteRecord[] = [];
  let attemptCount = 0;
  let failingAttempts: { first: number; last: number } | null = null;

  async function runWrite(record: WriteRecord, write: () => Promise<void>) {
    attemptCount += 1;
    if (
      failingAttempts &&
      attemptCount >= failingAttempts.first &&
      attemptCount <= failingAttempts.last
    ) {
      throw new Error(`Injected failure of write ${JSON.stringify(record)}`);
    }
    await write();
    writes.push(record);
  }

  return {
    reads,
    writes,
    getItem(key) {
      reads.push(key);
      return store.getItem(key);
    },
    setItem: (key, value) =>
      runWrite({ type: 'set', key, valueLength: value.length }, () => store.setItem(key, value)),
    multiRemove: (keys) => runWrite({ type: 'remove', keys }, () => store.multiRemove(keys)),
    getAllKeys: () => store.getAllKeys(),
    failWriteOnce(writeNumber = 1) {
      failingAttempts = { first: attemptCount + writeNumber, last: attemptCount + writeNumber };
    },
    failWritesFrom(writeNumber = 1) {
      failingAttempts = { first: attemptCount + writeNumber, last: Infinity };
    },
    clearFailure() {
      failingAttempts = null;
    },
  };
}
