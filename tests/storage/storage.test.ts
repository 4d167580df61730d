import { MINUTE_MS } from '@/utils/time';

import { STORM_FAN } from '../support/scenarios';
import { launchDevice, TestDevice } from '../support/testDevice';
import version1 from './version1.json';

const MIX_KEY = 'duskwell/mixes/m1';

function createDeviceWithVersion1() {
  const device = new TestDevice();
  Object.entries(version1).forEach(([key, record]) => device.disk.set(key, JSON.stringify(record)));
  return device;
}

// version1.json is what released versions wrote. It must never change.
describe('format version 1', () => {
  test('opens with its mix', async () => {
    const device = await createDeviceWithVersion1().launch();
    expect(device.mixes.mixes).toEqual([version1[MIX_KEY].data]);
    expect(device.messageTexts).toEqual([]);
  });

  test('opens with its ended session and its killed session', async () => {
    const device = await createDeviceWithVersion1().launch();
    expect(device.log.entries).toEqual([
      {
        ...version1['duskwell/sessions/s2'].data,
        endedAt: 1799470800000,
        playedSec: 3500,
        endReason: 'appKilled',
      },
      version1['duskwell/sessions/s1'].data,
    ]);
  });

  test('opens with its entitlement, offline', async () => {
    const device = createDeviceWithVersion1();
    const data = {
      status: 'active',
      trialEndsAt: 1799000000000,
      productId: 'duskwell.yearly',
      periodEndsAt: 1830000000000,
      lastCheckedAt: 1799400000000,
    };
    await device.secureStorage.setItem(
      'duskwell.entitlement',
      JSON.stringify({ version: 1, data }),
    );
    device.billing.setMode('offline');
    await device.launch();
    expect(device.stores.entitlementStore.getState().entitlement).toEqual(data);
  });

  test('opens with every preference', async () => {
    const device = await createDeviceWithVersion1().launch();
    const storedPreferences = Object.entries(version1)
      .filter(([key]) => key.includes('/preferences/'))
      .map(([key, { data }]) => [key.split('/')[2], data]);
    expect(device.preferences).toMatchObject(Object.fromEntries(storedPreferences));
  });
});

describe('an invalid record', () => {
  test.each([
    ['truncated JSON', '{"version":1,"data":{"id"'],
    ['an unknown version', JSON.stringify({ ...version1[MIX_KEY], version: 2 })],
    [
      'a mix without layers',
      JSON.stringify({ version: 1, data: { ...version1[MIX_KEY].data, layers: [] } }),
    ],
  ])('with %s moves to a backup key, and the other mixes open', async (_description, text) => {
    const device = createDeviceWithVersion1();
    device.disk.set('duskwell/mixes/bad', text);
    await device.launch();
    expect(device.mixes.mixes).toHaveLength(1);
    expect(device.disk.get('duskwell-backup/mixes/bad/0')).toBe(text);
    expect(device.disk.has('duskwell/mixes/bad')).toBe(false);
    expect(device.messageTexts).toEqual([expect.stringContaining('set aside')]);
  });

  test('of one preference leaves the other preferences', async () => {
    const device = createDeviceWithVersion1();
    device.disk.set('duskwell/preferences/masterLevel', '{"version":1,"data":900}');
    await device.launch();
    expect(device.preferences).toMatchObject({ masterLevel: 75, wake: { time: '06:45' } });
  });

  test('does not replace an earlier backup', async () => {
    const device = new TestDevice();
    for (const text of ['first', 'second']) {
      device.disk.set('duskwell/preferences/wake', text);
      await device.relaunch();
    }
    expect([...device.disk.values()]).toEqual(expect.arrayContaining(['first', 'second']));
  });
});

describe('a failed read', () => {
  async function launchWithFailingReads() {
    const device = createDeviceWithVersion1();
    device.storage.areReadsFailing = true;
    return device.launch();
  }

  test('is shown, and sound still plays', async () => {
    const device = await launchWithFailingReads();
    device.playback.play();
    await device.flush();
    expect(Object.keys(device.getVolumes())).toEqual(['steady-rain']);
    expect(device.messageTexts).toEqual([expect.stringContaining('Nothing was erased')]);
  });

  test('overwrites no stored record', async () => {
    const device = await launchWithFailingReads();
    const storedRecords = Object.fromEntries(device.disk);
    device.preferences.toggleFavorite('womb');
    device.playback.play();
    await device.advance(15 * MINUTE_MS);
    expect(Object.fromEntries(device.disk)).toMatchObject(storedRecords);
  });

  test('is retried on return to the foreground, and keeps changes made meanwhile', async () => {
    const device = await launchWithFailingReads();
    device.preferences.update({ masterLevel: 20 });
    device.playback.play();
    await device.lock();
    device.storage.areReadsFailing = false;
    await device.unlock();
    expect(device.preferences).toMatchObject({ masterLevel: 20, defaultWakeStyle: 'louder' });
    expect(device.mixes.mixes).toHaveLength(1);
    expect(device.log.entries.map(({ endReason }) => endReason)).toEqual([
      null,
      'appKilled',
      'timer',
    ]);
  });

  test('gives a running session its wake once the retry succeeds', async () => {
    const device = await launchWithFailingReads();
    device.playback.play();
    await device.lock();
    device.storage.areReadsFailing = false;
    await device.unlock();
    expect(device.playback.session?.wake?.occurrence.wakeAt).toBe(device.getNextInstant('06:45'));
  });

  test('refuses to save a mix, since its name cannot be checked', async () => {
    const device = await launchWithFailingReads();
    expect(await device.mixes.saveMix(STORM_FAN)).toEqual({ status: 'rejected', error: 'storage' });
  });
});

describe('a failed write', () => {
  test('of a mix is reported, and the mix is not listed', async () => {
    const device = await launchDevice();
    device.storage.areWritesFailing = true;
    expect(await device.mixes.saveMix(STORM_FAN)).toEqual({ status: 'rejected', error: 'storage' });
    expect(device.mixes.mixes).toEqual([]);
  });

  test('of a deletion is shown, and the mix stays', async () => {
    const device = await createDeviceWithVersion1().launch();
    device.storage.areWritesFailing = true;
    await device.mixes.deleteMix('m1');
    expect(device.mixes.mixes).toHaveLength(1);
    expect(device.messageTexts).toEqual([expect.stringContaining('couldn’t be saved')]);
  });

  test('of a preference is retried when the app leaves the foreground', async () => {
    const device = await launchDevice();
    device.storage.areWritesFailing = true;
    device.preferences.update({ masterLevel: 20 });
    await device.flush();
    device.storage.areWritesFailing = false;
    await device.lock();
    await device.relaunch();
    expect(device.preferences.masterLevel).toBe(20);
  });

  test('of heartbeats shows one message, and the sound continues', async () => {
    const device = await launchDevice();
    device.playback.play();
    device.storage.areWritesFailing = true;
    await device.advance(5 * MINUTE_MS);
    expect(device.playback.phase).toBe('playing');
    expect(device.messageTexts).toHaveLength(1);
  });
});

test('a double tap on Save stores one mix', async () => {
  const device = await launchDevice();
  const input = { name: 'Storm fan', layers: STORM_FAN.layers };
  await Promise.all([device.mixes.saveMix(input), device.mixes.saveMix(input)]);
  expect(device.mixes.mixes).toHaveLength(1);
});
