import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs a command of the `expo` package offline and returns its standard output. */
export function runExpoCommand(
  binary: 'cli' | 'autolinking',
  commandArguments: string[],
  workingDirectory = PROJECT_ROOT,
): string {
  const binaryPath = path.join(PROJECT_ROOT, 'node_modules/expo/bin', binary);
  return execFileSync(process.execPath, [binaryPath, ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
