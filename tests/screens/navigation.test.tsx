import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SECOND_MS } from '@/utils/time';

import { pressAndSettle, pressButton } from '../support/bedtimeSteps';
import { advanceApp, renderApp } from '../support/renderApp';

function selectTab(name: string) {
  return fireEvent.press(screen.getByRole('tab', { name }));
}

function queryHiddenLibrary() {
  return screen.queryByLabelText('Search sounds', { includeHiddenElements: true });
}

describe('the tabs', () => {
  test('a pressed tab is the only selected one', async () => {
    await renderApp();

    await selectTab('Log');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Log');
  });

  test('a pressed tab hides the previous one from screen readers', async () => {
    await renderApp({ initialUrl: '/library' });

    await selectTab('Log');

    expect(screen.getByRole('heading', { name: 'Log' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search sounds')).not.toBeOnTheScreen();
  });

  test('a link replaces the tab that was pressed', async () => {
    await renderApp();
    await selectTab('Log');

    await act(() => router.navigate('/mixer'));

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Mixer');
  });

  test('Back returns from any tab to Now Playing', async () => {
    const { getPathname } = await renderApp();
    await selectTab('Library');
    await selectTab('Settings');

    await act(() => router.back());

    expect(getPathname()).toBe('/');
  });

  test('a tab keeps its search while another one is shown', async () => {
    await renderApp({ initialUrl: '/library' });
    await fireEvent.changeText(screen.getByLabelText('Search sounds'), 'fan');

    await selectTab('Log');
    await selectTab('Library');

    expect(screen.getByLabelText('Search sounds')).toHaveDisplayValue('fan');
  });
});

describe('prefetching', () => {
  test('the next tab mounts after half a second, and the current one stays', async () => {
    const { getPathname } = await renderApp();

    await act(() => jest.advanceTimersByTime(500));

    expect(queryHiddenLibrary()).not.toBeNull();
    expect(getPathname()).toBe('/');
  });

  test('Play restarts the delay', async () => {
    await renderApp();
    await act(() => jest.advanceTimersByTime(400));

    await pressButton('Play');
    await act(() => jest.advanceTimersByTime(400));

    expect(queryHiddenLibrary()).toBeNull();
  });
});

test.each(['/settings', '/privacy'])(
  'a tap on the wake notice opens Now Playing from %s',
  async (initialUrl) => {
    const { device, getPathname } = await renderApp({ initialUrl });

    await act(() => device.wakeNotice.emitOpen());
    await advanceApp(device, SECOND_MS);

    expect(getPathname()).toBe('/');
  },
);

describe('a sheet above the tabs', () => {
  test('hides them from screen readers', async () => {
    const { device } = await renderApp();

    await pressAndSettle(device, /^Sleep timer/);

    expect(screen.queryByRole('tab', { name: 'Home' })).not.toBeOnTheScreen();
  });

  test('gives them back when it closes', async () => {
    const { device } = await renderApp();
    await pressAndSettle(device, /^Sleep timer/);

    await pressAndSettle(device, 'Close');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
