import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runExpoCommand } from '../expoCommand';

const COPIED_PATHS = ['package.json', 'app.config.ts', 'plugins'];
const LINKED_DIRECTORIES = ['assets', 'modules', 'node_modules'];

const EXPECTED_FILES = [
  'android/app/src/main/res/raw/alarm_chime.wav',
  'android/app/src/release/AndroidManifest.xml',
  'ios/Duskwell/alarm_chime.wav',
  'ios/Podfile',
];

/**
 * Runs prebuild on a temporary copy of the project, because prebuild can edit package.json and
 * would replace a developer's android/ and ios/. The copy is deleted when `inspect` settles.
 */
export async function inspectNativeProjects<Result>(
  inspect: (projectDirectory: string) => Result | Promise<Result>,
): Promise<Result> {
  const directory = mkdtempSync(path.join(tmpdir(), 'duskwell-prebuild-'));
  try {
    for (const name of COPIED_PATHS) {
      cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
    }
    for (const name of LINKED_DIRECTORIES) {
      symlinkSync(path.join(PROJECT_ROOT, name), path.join(directory, name), 'junction');
    }
    runExpoCommand('cli', ['prebuild', '--no-install'], directory);
    return await inspect(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export function checkPrebuild(): Promise<string[]> {
  return inspectNativeProjects((directory) =>
    EXPECTED_FILES.filter((file) => !existsSync(path.join(directory, file))).map(
      (file) => `Prebuild did not generate ${file}.`,
    ),
  );
}
