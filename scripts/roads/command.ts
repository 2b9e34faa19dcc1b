import { existsSync } from 'node:fs';

/** Returns ROAD_SOURCE_PATH from the environment or, when it is not there, from `.env`. */
export function getRoadSourcePath(): string | undefined {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const sourcePath = process.env.ROAD_SOURCE_PATH;
  return sourcePath === '' ? undefined : sourcePath;
}

/** Runs a command, and reports a failure as its message and exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
