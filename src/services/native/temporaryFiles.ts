import { Directory, File, Paths } from 'expo-file-system';

/** The system empties the cache directory only when storage runs low. */
const getTemporaryDirectory = () => new Directory(Paths.cache, 'temporary');

/** Moves a library's output to where `removeTemporaryFiles` finds it, and returns the new URI. */
export async function moveToTemporaryFiles(uri: string): Promise<string> {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  const file = new File(uri);
  await file.move(directory);
  return file.uri;
}

export function removeTemporaryFiles(): void {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}
