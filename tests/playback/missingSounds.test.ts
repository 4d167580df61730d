import { SECOND_MS } from '@/utils/time';

import { matchStormFanVolumes, RAIN, startNight, STORM_FAN } from '../support/scenarios';

describe('a layer whose sound no longer exists', () => {
  const MISSING_LAYER = { soundId: 'missing-sound', volume: 50, muted: false, order: 3 };

  test('is skipped with a message, and the rest plays', async () => {
    const device = await startNight({
      mix: { ...STORM_FAN, layers: [...STORM_FAN.layers, MISSING_LAYER] },
    });
    expect(device.getVolumes()).toEqual(matchStormFanVolumes());
    expect(device.messageTexts).toEqual([expect.stringContaining('was skipped')]);
  });

  test('leaves the current sound playing if it was the only layer', async () => {
    const device = await startNight();
    device.playback.playMix({ ...STORM_FAN, layers: [MISSING_LAYER] });
    await device.advance(SECOND_MS);
    expect(Object.keys(device.getVolumes())).toEqual([RAIN]);
  });
});
