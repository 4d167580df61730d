import { act, fireEvent, screen } from '@testing-library/react-native';

import { getSound } from '@/data/soundCatalog';
import { createSoundSelection } from '@/domain/selection';
import type { LogEntry } from '@/domain/sessionLog';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import { pressAndSettle } from '../support/bedtimeSteps';
import { advanceApp, relaunchApp, renderApp } from '../support/renderApp';
import { BEDTIME, launchDevice } from '../support/testDevice';

const LOG_URL = { initialUrl: '/log' };

function createEntry(startedAt: number, overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    id: `session-${startedAt}`,
    selections: [createSoundSelection(getSound('heavy-rain'))],
    startedAt,
    endedAt: startedAt + 90 * MINUTE_MS,
    playedSec: 90 * 60,
    endReason: 'timer',
    ...overrides,
  };
}

async function storeEntries(entries: LogEntry[]) {
  const device = await launchDevice();
  entries.forEach((entry) => device.log.saveEntry(entry));
  await device.flush();
  return device;
}

async function renderLog(entries: LogEntry[]) {
  return relaunchApp(await storeEntries(entries), LOG_URL);
}

/** Time formats separate "PM" with a narrow no-break space. */
function getRowLabels() {
  return screen.queryAllByRole('group').map((row) => row.props['aria-label'].replace(/\s/g, ' '));
}

test('acceptance check 10: a force-quit session is closed as appKilled with a plausible duration', async () => {
  const { device } = await renderApp();
  await fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  await act(() => device.lock());
  await advanceApp(device, 42 * MINUTE_MS + 30 * SECOND_MS);
  device.forceQuit();
  device.clock.move(8 * 60 * MINUTE_MS);

  await relaunchApp(device, LOG_URL);

  expect(getRowLabels()).toEqual(['Steady Rain, 11:00 PM – 11:42 PM, 42 min, App closed']);
});

test('acceptance check 11: a session from 8 days ago is removed on launch, and the chart shows 7 days', async () => {
  const oldEntry = createEntry(BEDTIME - 8 * DAY_MS);

  const { device } = await renderLog([oldEntry, createEntry(BEDTIME - DAY_MS)]);

  expect(screen.getAllByRole('heading', { name: / night · / })).toEqual([
    screen.getByText('Friday night · Jan 8'),
  ]);
  expect([...device.disk.keys()].join()).not.toContain(oldEntry.id);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Minutes played in the last 7 nights. Sunday: none. Monday: none. Tuesday: none. ' +
      'Wednesday: none. Thursday: none. Friday: 90 minutes. Saturday: none.',
  );
});

test('an empty log says so, below its caption', async () => {
  await renderLog([]);

  expect(screen.getByText('Shows when sound played, not how you slept.')).toBeOnTheScreen();
  expect(screen.getByText('No nights logged yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clear log' })).toBeNull();
});

test('a retained session from before the first night of the chart is listed', async () => {
  await renderLog([createEntry(BEDTIME - 7 * DAY_MS + 30 * MINUTE_MS)]);

  expect(screen.getByText('Saturday night · Jan 2')).toBeOnTheScreen();
  expect(getRowLabels()).toEqual(['Heavy Rain, 11:30 PM – 1:00 AM, 1 h 30 min, Timer ended']);
});

test('the chart moves to the next night at noon', async () => {
  const { device } = await renderLog([]);

  device.clock.move(device.getNextInstant('12:00') - device.clock.now());
  await advanceApp(device, SECOND_MS);

  expect(screen.getByRole('img')).toHaveAccessibleName(/Saturday: none\. Sunday: none\.$/);
});

test('a running session lists every item played and has no end time', async () => {
  const { device } = await renderLog([]);

  await act(() => device.playback.playSound('heavy-rain'));
  await act(() => device.playback.playSound('box-fan'));

  expect(getRowLabels()).toEqual(['Heavy Rain, Box Fan, Since 11:00 PM, Under 1 min, In progress']);
});

test('a layer whose sound no longer exists is listed as removed', async () => {
  const layers = ['retired-sound', 'box-fan'].map((soundId, order) => ({
    soundId,
    order,
    volume: 50,
    muted: false,
  }));
  const selections = [{ kind: 'mix' as const, refId: null, name: null, layers }];

  await renderLog([createEntry(BEDTIME - DAY_MS, { selections })]);

  expect(screen.getByText('Custom mix (Removed sound, Box Fan)')).toBeOnTheScreen();
});

test('500 sessions render only the first rows', async () => {
  await renderLog(
    Array.from({ length: 500 }, (_, index) => createEntry(BEDTIME - index * 15 * MINUTE_MS)),
  );

  expect(getRowLabels().length).toBeLessThan(15);
});

test('a tablet shows the chart and the sessions', async () => {
  const device = await storeEntries([createEntry(BEDTIME - DAY_MS)]);

  await renderApp({ ...LOG_URL, device, window: 'tablet' });

  expect(screen.getByRole('img')).toHaveAccessibleName(/Friday: 90 minutes/);
  expect(getRowLabels()).toHaveLength(1);
});

test('a log that could not be read appears after a retry', async () => {
  const device = await storeEntries([createEntry(BEDTIME - DAY_MS)]);
  device.forceQuit();
  device.storage.areReadsFailing = true;
  await renderApp({ ...LOG_URL, device: await device.launch() });
  expect(screen.queryByText('No nights logged yet')).toBeNull();

  device.storage.areReadsFailing = false;
  await pressAndSettle(device, 'Try again');

  expect(getRowLabels()).toHaveLength(1);
});

describe('Clear log', () => {
  test('removes ended sessions and keeps the running one', async () => {
    const { device } = await renderLog([createEntry(BEDTIME - DAY_MS)]);
    await act(() => device.playback.play());

    await pressAndSettle(device, 'Clear log');
    await pressAndSettle(device, 'Clear');
    await advanceApp(device, SECOND_MS);

    expect(getRowLabels()).toEqual([expect.stringMatching(/^Steady Rain, .*In progress$/)]);
    expect(device.getVolumes()['steady-rain']).toBeGreaterThan(0);
  });

  test('removes nothing if it is cancelled', async () => {
    const { device } = await renderLog([createEntry(BEDTIME - DAY_MS)]);

    await pressAndSettle(device, 'Clear log');
    await pressAndSettle(device, 'Cancel');

    expect(device.log.entries).toHaveLength(1);
  });

  test('shows a failed write inside the dialog', async () => {
    const { device } = await renderLog([createEntry(BEDTIME - DAY_MS)]);
    device.storage.areWritesFailing = true;

    await pressAndSettle(device, 'Clear log');
    await pressAndSettle(device, 'Clear');

    expect(screen.getByRole('alert', { name: /log couldn’t be cleared/ })).toBeOnTheScreen();
  });
});
