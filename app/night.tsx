import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { NightScreen } from '@/components/night/NightScreen';

const SCREEN_OPTIONS = { autoHideHomeIndicator: true };

export default function NightRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <NightScreen />
    </>
  );
}
