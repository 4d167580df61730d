import { SECOND_MS } from '@/utils/time';

import { getExpectedVolume, matchVolume, RAIN, startNight } from '../support/scenarios';
import { launchDevice } from '../support/testDevice';

test('a preview plays at fader 50', async () => {
  const device = await launchDevice();
  device.playback.playPreview('box-fan');
  await device.advance(SECOND_MS);
  expect(device.getVolumes()).toEqual({ 'box-fan': matchVolume('box-fan', { fader: 50 }) });
});

test('a preview changes no session, last selection or log', async () => {
  const device = await launchDevice();
  device.playback.playPreview('box-fan');
  await device.advance(SECOND_MS);
  expect(device.playback.session).toBeNull();
  expect(device.preferences.lastSelection).toBeNull();
  expect(device.log.entries).toEqual([]);
});

test('a preview ducks the session for 10 seconds', async () => {
  const device = await startNight();
  device.playback.playPreview('box-fan');
  await device.advance(9 * SECOND_MS);
  expect(device.getVolumes()[RAIN]).toBeLessThan(getExpectedVolume(RAIN) / 4);

  await device.advance(2 * SECOND_MS);
  expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN) });
});

test('a second preview replaces the first', async () => {
  const device = await launchDevice();
  device.playback.playPreview('box-fan');
  await device.advance(8 * SECOND_MS);
  device.playback.playPreview('heartbeat');
  await device.advance(8 * SECOND_MS);
  expect(Object.keys(device.getVolumes())).toEqual(['heartbeat']);
});

test('locking the phone ends a preview', async () => {
  const device = await startNight();
  device.playback.playPreview('box-fan');
  await device.advance(SECOND_MS);
  await device.lock();
  expect(device.getVolumes()).toEqual({ [RAIN]: matchVolume(RAIN) });
});
