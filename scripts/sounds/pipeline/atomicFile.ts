import { renameSync, rmSync } from 'node:fs';

/**
 * Lets `write` create a temporary file, which then replaces `path` in one step. If `write` throws,
 * or `shouldReplace` rejects its result, `path` is left as it was.
 */
export function replaceFile<Result>(
  path: string,
  write: (temporaryPath: string) => Result,
  shouldReplace: (result: Result) => boolean = () => true,
): Result {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  try {
    const result = write(temporaryPath);
    if (shouldReplace(result)) renameSync(temporaryPath, path);
    return result;
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
