import { spawnSync } from 'node:child_process';

/** hermes-compiler ships no binary for Linux on Arm. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

const { status, error } = spawnSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    ...['--platform', 'ios', '--platform', 'android'],
    '--source-maps',
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1' } },
);
if (error) throw error;
process.exitCode = status ?? 1;
