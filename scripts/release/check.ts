import catalog from '@/data/sound-catalog.json';

import { findBundleProblems } from './bundleProblems';
import { exportReleaseBundles } from './releaseExport';

/** The silence and the wake birdsong. */
const SUPPORT_AUDIO_COUNT = 2;

for (const bundle of exportReleaseBundles()) {
  const problems = findBundleProblems(bundle, catalog.length + SUPPORT_AUDIO_COUNT);
  console.log(
    `${bundle.platform}: ${bundle.sourcePaths.length} modules, ${problems.length} problems`,
  );
  problems.forEach((problem) => console.error(problem));
  if (problems.length > 0) process.exitCode = 1;
}
