import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoCommand } from '../expoCommand';

const OUTPUT_DIRECTORY = 'dist/release';
const PLATFORMS = ['android', 'ios'] as const;

export interface ReleaseBundle {
  platform: (typeof PLATFORMS)[number];
  /** The bundled modules, as the source map names them. */
  sourcePaths: string[];
  assetExtensions: string[];
  bytecodeBytes: number;
  assetBytes: number;
}

interface ExportMetadata {
  fileMetadata: Record<
    ReleaseBundle['platform'],
    { bundle: string; assets: { path: string; ext: string }[] }
  >;
}

function readJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8')) as Value;
}

function getFileBytes(file: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, file)).size;
}

/** Exports the production entry for Android and iOS, as Hermes bytecode. */
export function exportReleaseBundles(): ReleaseBundle[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoCommand('cli', [
    'export',
    ...platformArguments,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);

  const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    return {
      platform,
      sourcePaths: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
      assetExtensions: assets.map(({ ext }) => ext),
      bytecodeBytes: getFileBytes(bundle),
      assetBytes: assets.reduce((total, asset) => total + getFileBytes(asset.path), 0),
    };
  });
}
