import { File, Paths } from 'expo-file-system';

import { createFileStore } from './files';

// jest-expo backs expo-file-system with an in-memory file system.

function createTemporaryFile(contents) {
  const file = new File(Paths.cache, 'temporary.png');
  file.write(contents);
  return file.uri;
}

const files = createFileStore();

afterEach(async () => {
  for (const fileName of await files.listFileNames()) await files.removeFile(fileName);
});

it('lists nothing before the first import', async () => {
  expect(await files.listFileNames()).toEqual([]);
});

it('copies an imported file into the documents directory', async () => {
  await files.importFile(createTemporaryFile('poster'), 'a.png');
  expect(files.getUri('a.png')).toBe(new File(Paths.document, 'records', 'a.png').uri);
  expect(await new File(files.getUri('a.png')).text()).toBe('poster');
});

it('replaces a file of the same name', async () => {
  await files.importFile(createTemporaryFile('first'), 'a.png');
  await files.importFile(createTemporaryFile('second'), 'a.png');
  expect(await new File(files.getUri('a.png')).text()).toBe('second');
});

it('removes only the named file', async () => {
  await files.importFile(createTemporaryFile('poster'), 'a.png');
  await files.importFile(createTemporaryFile('poster'), 'b.png');
  await files.removeFile('a.png');
  expect(await files.listFileNames()).toEqual(['b.png']);
});

it('resolves when the file to remove is absent', async () => {
  await expect(files.removeFile('absent.png')).resolves.toBeUndefined();
});

it('rejects when the source is absent', async () => {
  const absentUri = new File(Paths.cache, 'absent.png').uri;
  await expect(files.importFile(absentUri, 'a.png')).rejects.toThrow();
});
