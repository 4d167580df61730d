import { findBundleProblems } from './bundleProblems';

const CLEAN_BUNDLE = {
  sourcePaths: ['/bootstrap/registerApp.tsx', '/node_modules/library/dev/index.js'],
  assetExtensions: ['m4a', 'ttf'],
};

test("a library's own dev directory is not reported", () => {
  expect(findBundleProblems(CLEAN_BUNDLE, 1)).toEqual([]);
});

test('a file from dev/ is reported', () => {
  const sourcePaths = [...CLEAN_BUNDLE.sourcePaths, '/dev/billing.fake.ts'];
  expect(findBundleProblems({ ...CLEAN_BUNDLE, sourcePaths }, 1)).toEqual([
    'The bundle contains /dev/billing.fake.ts.',
  ]);
});

test('source paths in an unknown form are reported', () => {
  const sourcePaths = ['bootstrap/registerApp.tsx', 'dev/billing.fake.ts'];
  expect(findBundleProblems({ ...CLEAN_BUNDLE, sourcePaths }, 1)).toEqual([
    'The source map does not list /bootstrap/registerApp.tsx.',
  ]);
});

test('a missing audio file is reported', () => {
  expect(findBundleProblems(CLEAN_BUNDLE, 2)).toEqual(['The export has 1 .m4a files; expected 2.']);
});
