import type { ReleaseBundle } from './releaseExport';

const ENTRY_SOURCE_PATH = '/bootstrap/registerApp.tsx';
const DEVELOPMENT_DIRECTORY = /^\/(dev|tests|e2e|scripts)\//;

export function findBundleProblems(
  bundle: Pick<ReleaseBundle, 'sourcePaths' | 'assetExtensions'>,
  expectedAudioCount: number,
): string[] {
  const problems = bundle.sourcePaths
    .filter((sourcePath) => DEVELOPMENT_DIRECTORY.test(sourcePath))
    .map((sourcePath) => `The bundle contains ${sourcePath}.`);

  // If the form of source paths changed, the check above would pass for any bundle.
  if (!bundle.sourcePaths.includes(ENTRY_SOURCE_PATH)) {
    problems.push(`The source map does not list ${ENTRY_SOURCE_PATH}.`);
  }

  const audioCount = bundle.assetExtensions.filter((extension) => extension === 'm4a').length;
  if (audioCount !== expectedAudioCount) {
    problems.push(`The export has ${audioCount} .m4a files; expected ${expectedAudioCount}.`);
  }
  return problems;
}
