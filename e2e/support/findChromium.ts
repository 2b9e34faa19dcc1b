import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function findChromium(): string {
  const pathDirectories = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap((name) =>
      pathDirectories.map((directory) => join(directory, name)),
    ).find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}
