import fc from 'fast-check';
import { z } from 'zod';

import { createMemoryKeyValueStore } from '../../../dev/fakes/keyValueStore';
import { createCacheStore } from './cacheStore';

const LIMITS = { maxTotalBytes: 1000, maxValueBytes: 500 };
/** Three of these fit in `LIMITS`, and four do not. */
const VALUE = 'x'.repeat(300);

function createCache(store = createMemoryKeyValueStore()) {
  return { store, cache: createCacheStore(store, LIMITS) };
}

const relaunch = (store) => createCache(createMemoryKeyValueStore({ entries: store.entries }));

async function writeAll(cache, keys) {
  for (const key of keys) await cache.write(key, VALUE);
}

async function listReadableKeys(cache, keys) {
  const values = await Promise.all(keys.map((key) => cache.read(key, z.string())));
  return keys.filter((_key, index) => values[index] !== null);
}

const countValueBytes = (store) => Buffer.byteLength([...store.entries.values()].join(''));

describe('createCacheStore', () => {
  it('reads a value after a relaunch', async () => {
    const { store, cache } = createCache();
    await cache.write('area:375:1290', { names: ['추암'] });

    const schema = z.object({ names: z.array(z.string()) });
    expect(await relaunch(store).cache.read('area:375:1290', schema)).toEqual({ names: ['추암'] });
  });

  it('misses a value that does not match the schema', async () => {
    const { cache } = createCache();
    await cache.write('a', 1);

    expect(await cache.read('a', z.string())).toBeNull();
  });

  it('misses a value that is not JSON', async () => {
    const { store, cache } = createCache();
    await cache.write('a', VALUE);
    for (const key of store.entries.keys()) store.entries.set(key, '{');

    expect(await cache.read('a', z.string())).toBeNull();
  });

  it('removes the values of another version', async () => {
    const { store, cache } = createCache(
      createMemoryKeyValueStore({ entries: [['cache:v0:value:a', '"old"']] }),
    );

    expect(await cache.read('a', z.string())).toBeNull();
    expect(store.entries.size).toBe(0);
  });

  it('counts the size of a value in UTF-8 bytes', async () => {
    const { cache } = createCache();
    await cache.write('latin', 'x'.repeat(200));
    await cache.write('hangul', '길'.repeat(200));

    expect(await listReadableKeys(cache, ['latin', 'hangul'])).toEqual(['latin']);
  });

  it('evicts the least recently used value', async () => {
    const { cache } = createCache();
    await writeAll(cache, ['a', 'b', 'c']);
    await cache.read('a', z.string());
    await cache.write('d', VALUE);

    expect(await listReadableKeys(cache, ['a', 'b', 'c', 'd'])).toEqual(['a', 'c', 'd']);
  });

  it('keeps the order of use across a relaunch', async () => {
    const { store, cache } = createCache();
    await writeAll(cache, ['a', 'b', 'c']);
    await cache.read('a', z.string());
    const relaunched = relaunch(store).cache;
    await relaunched.write('d', VALUE);

    expect(await listReadableKeys(relaunched, ['a', 'b', 'c', 'd'])).toEqual(['a', 'c', 'd']);
  });

  it('evicts nothing to replace a value with one of the same size', async () => {
    const { cache } = createCache();
    await writeAll(cache, ['a', 'b', 'c', 'c']);

    expect(await listReadableKeys(cache, ['a', 'b', 'c'])).toEqual(['a', 'b', 'c']);
  });

  it('still reads when the store refuses writes', async () => {
    const { store, cache } = createCache();
    await cache.write('a', VALUE);
    store.failWritesFrom();
    await cache.write('a', 'replacement');

    expect(await cache.read('a', z.string())).toBe(VALUE);
  });

  it('stays within maxTotalBytes wherever the app is killed', async () => {
    const write = fc.tuple(fc.constantFrom('a', 'b', 'c', 'd', 'e'), fc.nat(450));
    const launch = fc.tuple(fc.array(write, { maxLength: 8 }), fc.integer({ min: 1, max: 25 }));
    const property = fc.asyncProperty(fc.array(launch, { maxLength: 6 }), async (launches) => {
      let store = createMemoryKeyValueStore();
      for (const [writes, killedWriteNumber] of launches) {
        const launched = relaunch(store);
        store = launched.store;
        store.failWritesFrom(killedWriteNumber);
        for (const [key, length] of writes) await launched.cache.write(key, 'x'.repeat(length));
        expect(countValueBytes(store)).toBeLessThanOrEqual(LIMITS.maxTotalBytes);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('makes the same store calls however many entries it holds', async () => {
    async function countStoreCalls(entryCount) {
      const store = createMemoryKeyValueStore();
      const cache = createCacheStore(store);
      for (let index = 0; index < entryCount; index += 1) await cache.write(`${index}`, index);
      store.reads.length = store.writes.length = 0;
      await cache.write('a', VALUE);
      await cache.read('a', z.string());
      return [store.reads.length, store.writes.map(({ valueLength }) => valueLength)];
    }

    expect(await countStoreCalls(500)).toEqual(await countStoreCalls(1));
  });

  it('clears its own keys only, pending writes included', async () => {
    const { store, cache } = createCache(createMemoryKeyValueStore({ entries: [['trip', '{}']] }));
    void cache.write('a', VALUE);
    await cache.clear();

    expect([...store.entries.keys()]).toEqual(['trip']);
  });
});
