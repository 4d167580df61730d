import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { launchDevice, type TestDevice } from '@/tests/support/testDevice';
import { MINUTE_MS } from '@/utils/time';

import { AppContext } from './appContext';
import { OnScreenContext } from './onScreenContext';
import { useClockValue } from './useClockValue';

function Minute() {
  return <Text>Minute {useClockValue((now) => new Date(now).getUTCMinutes())}</Text>;
}

async function renderMinute(isOnScreen: boolean): Promise<TestDevice> {
  const device = await launchDevice();
  await render(
    <AppContext value={{ dependencies: { ...device }, stores: device.stores }}>
      <OnScreenContext value={isOnScreen}>
        <Minute />
      </OnScreenContext>
    </AppContext>,
  );
  return device;
}

test.each([
  ['follows the clock on screen', true, 'Minute 1'],
  ['is not evaluated off screen', false, 'Minute 0'],
])('a value %s', async (_behavior, isOnScreen, expectedText) => {
  const device = await renderMinute(isOnScreen);

  await act(() => device.advance(MINUTE_MS));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
