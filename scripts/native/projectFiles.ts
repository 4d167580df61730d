import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../expoCommand';

/** Returns absolute paths. */
export function listModuleSources(extension: '.kt' | '.swift'): string[] {
  const modulesDirectory = path.join(PROJECT_ROOT, 'modules');
  return readdirSync(modulesDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension) && !file.split(path.sep).includes('build'))
    .map((file) => path.join(modulesDirectory, file));
}

/** Returns the absolute paths of the installed files that patches/ modifies. */
export function listPatchedSources(extension: '.kt' | '.swift'): string[] {
  const patchesDirectory = path.join(PROJECT_ROOT, 'patches');
  return readdirSync(patchesDirectory)
    .flatMap((patch) => readFileSync(path.join(patchesDirectory, patch), 'utf8').split('\n'))
    .filter((line) => line.startsWith('+++ b/') && line.endsWith(extension))
    .map((line) => path.join(PROJECT_ROOT, line.slice('+++ b/'.length)));
}
