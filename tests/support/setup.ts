import 'react-native-gesture-handler/jestSetup';

import { setTimeout } from 'node:timers/promises';

import { setUpTests } from 'react-native-reanimated';

import '@/i18n';

import './audioAssets';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Metro bundles this package's patched `react-native` entry for phones; Jest would load `main`.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);

setUpTests();

// Importing Reanimated schedules a frame, which would otherwise outlive a short test file.
beforeAll(() => setTimeout(1));
