import { createMemoryKeyValueStore } from './keyValueStore';

const limits = { maxRowBytes: 10, maxTotalBytes: 15 };

async function writeKeys(store, keys) {
  for (const key of keys) await store.setItem(key, '').catch(() => undefined);
  return store.getAllKeys();
}

it('rejects a row above maxRowBytes, counted in UTF-8', async () => {
  const store = createMemoryKeyValueStore({ limits });
  await expect(store.setItem('a', '동해바다')).rejects.toThrow('13 bytes');
});

it('rejects a write that exceeds maxTotalBytes', async () => {
  const store = createMemoryKeyValueStore({ limits, entries: [['a', '123456789']] });
  await expect(store.setItem('b', '12345')).rejects.toThrow('16 bytes');
});

it('rejects only the given write after failWriteOnce', async () => {
  const store = createMemoryKeyValueStore();
  store.failWriteOnce(2);
  expect(await writeKeys(store, ['a', 'b', 'c'])).toEqual(['a', 'c']);
});

it('rejects the given write and all later ones after failWritesFrom', async () => {
  const store = createMemoryKeyValueStore();
  store.failWritesFrom(2);
  expect(await writeKeys(store, ['a', 'b', 'c'])).toEqual(['a']);
});
