import { clamp, computeProgress, convertDbToGain, interpolate } from '@/utils/math';
import { MINUTE_MS } from '@/utils/time';

import { getFadeInterval, getPhase, type Session, type SessionWake } from './session/session';

export const MAX_MASTER_LEVEL = 100;
const FADE_FLOOR_DB = -60;
const LOUDER_LEVEL_FACTOR = 1.3;
const BIRDSONG_PEAK_FADER_GAIN = 0.6;
const MIN_WAKE_RAMP_MS = MINUTE_MS;

/** Gains that include the master level. Null means that the players must not exist. */
export interface SessionGains {
  layerGain: number | null;
  birdsongGain: number | null;
}

/** Squaring gives fine control at low levels. */
export function computeMasterGain(masterLevel: number): number {
  return (masterLevel / MAX_MASTER_LEVEL) ** 2;
}

export function computePlayerVolume(faderLevel: number, gainDb: number, gain: number): number {
  return clamp((faderLevel / 100) * convertDbToGain(gainDb) * gain, 0, 1);
}

/** Returns 1 before the fade, falls linearly in dB to -60 dB, and is 0 afterwards or when paused. */
function computeSleepSoundGain(session: Session, time: number): number {
  if (session.pauseCause) return 0;
  const fade = getFadeInterval(session);
  if (!fade) return 1;
  if (time >= fade.endAt) return 0;
  return convertDbToGain(FADE_FLOOR_DB * computeProgress(time, fade.startAt, fade.endAt));
}

/** Rises from 0 to 1 at the wake time, but never in less than `MIN_WAKE_RAMP_MS`. */
export function computeWakeProgress(wake: SessionWake, now: number): number {
  const rampEndAt = Math.max(wake.occurrence.wakeAt, wake.rampStartAt + MIN_WAKE_RAMP_MS);
  return computeProgress(now, wake.rampStartAt, rampEndAt);
}

function computeLouderGain(masterLevel: number, startGain: number, progress: number): number {
  const startLevel = masterLevel * Math.sqrt(startGain);
  const endLevel = Math.min(MAX_MASTER_LEVEL, masterLevel * LOUDER_LEVEL_FACTOR);
  return computeMasterGain(interpolate(startLevel, endLevel, progress));
}

export function computeSessionGains(
  session: Session,
  masterLevel: number,
  now: number,
): SessionGains {
  const phase = getPhase(session, now);
  if (phase === 'paused' || phase === 'ended') return { layerGain: null, birdsongGain: null };

  const masterGain = computeMasterGain(masterLevel);
  const sleepSoundGain = computeSleepSoundGain(session, now);
  const layerGain = sleepSoundGain > 0 ? masterGain * sleepSoundGain : null;
  const { wake } = session;
  if (!wake || phase !== 'waking') return { layerGain, birdsongGain: null };

  const progress = computeWakeProgress(wake, now);
  switch (wake.style) {
    case 'birdsong':
      return { layerGain, birdsongGain: masterGain * BIRDSONG_PEAK_FADER_GAIN * progress };
    case 'louder': {
      const startGain = computeSleepSoundGain(session, wake.rampStartAt);
      return { layerGain: computeLouderGain(masterLevel, startGain, progress), birdsongGain: null };
    }
    case 'none':
      return { layerGain, birdsongGain: null };
  }
}

/** Volume at `progress` (0 to 1) of a ramp. A fade-in and a fade-out sum to constant power. */
export function computeRampVolume(
  startVolume: number,
  endVolume: number,
  progress: number,
): number {
  if (progress >= 1) return endVolume;
  const endWeight = Math.sin((progress * Math.PI) / 2) ** 2;
  return Math.min(1, Math.sqrt(interpolate(startVolume ** 2, endVolume ** 2, endWeight)));
}
