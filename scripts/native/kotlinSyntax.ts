import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listModuleSources, listPatchedSources } from './projectFiles';

const SYNTAX_ONLY_CONFIG = 'root = true\n\n[*.kt]\nktlint_standard = disabled\n';

function runKtlint(files: string[]): string[] {
  // Without arguments, ktlint would check the whole working directory.
  if (files.length === 0) return [];
  const { error, status, stdout, stderr } = spawnSync('ktlint', files, { encoding: 'utf8' });
  if (error) throw new Error('Cannot run ktlint; it must be on PATH.', { cause: error });
  return status === 0 ? [] : [`${stdout}${stderr}`.trim()];
}

/** Patched files keep their authors' style, so copies are checked with every style rule disabled. */
function checkPatchedSources(): string[] {
  const directory = mkdtempSync(path.join(tmpdir(), 'duskwell-ktlint-'));
  try {
    writeFileSync(path.join(directory, '.editorconfig'), SYNTAX_ONLY_CONFIG);
    const copies = listPatchedSources('.kt').map((file, index) => {
      const copy = path.join(directory, `${index}-${path.basename(file)}`);
      copyFileSync(file, copy);
      return copy;
    });
    return runKtlint(copies);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export function checkKotlinSyntax(): string[] {
  return [...runKtlint(listModuleSources('.kt')), ...checkPatchedSources()];
}
