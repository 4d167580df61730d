import { getSound, getSoundFile } from '@/data/soundCatalog';
import { WAKE_BIRDSONG } from '@/data/supportAudio';
import { computeMasterGain, computePlayerVolume, computeSessionGains } from '@/domain/gain';
import { getPhase, type Session } from '@/domain/session/session';
import { i18n } from '@/i18n';
import type { AudioTarget, AudioTrack, ControlTarget } from '@/services/audio/audioOutput';

import type { PlaybackData } from './playbackState';

export const BIRDSONG_TRACK_ID = 'wake:birdsong';
const PREVIEW_FADER_LEVEL = 50;
const DUCKING_GAIN = 0.15;

/** A layer's track id is its sound id. */
export function getPreviewTrackId(soundId: string): string {
  return `preview:${soundId}`;
}

function createSoundTrack(
  id: string,
  soundId: string,
  faderLevel: number,
  gain: number,
): AudioTrack {
  const volume = computePlayerVolume(faderLevel, getSound(soundId).gainDb, gain);
  return { id, source: getSoundFile(soundId), volume };
}

function createSessionTracks(
  session: Session,
  data: PlaybackData,
  masterLevel: number,
): AudioTrack[] {
  const { layerGain, birdsongGain } = computeSessionGains(session, masterLevel, session.updatedAt);
  const duckingGain = data.previewSoundId === null ? 1 : DUCKING_GAIN;
  const tracks: AudioTrack[] = [];

  if (layerGain !== null) {
    for (const { soundId, volume, muted } of data.selection.layers) {
      if (data.failedSoundIds.includes(soundId)) continue;
      tracks.push(createSoundTrack(soundId, soundId, muted ? 0 : volume, layerGain * duckingGain));
    }
  }
  if (birdsongGain !== null) {
    const volume = computePlayerVolume(100, WAKE_BIRDSONG.gainDb, birdsongGain * duckingGain);
    tracks.push({ id: BIRDSONG_TRACK_ID, source: WAKE_BIRDSONG.file, volume });
  }
  return tracks;
}

function getControlState(session: Session): ControlTarget['state'] {
  if (session.isInterrupted) return 'interrupted';
  return getPhase(session, session.updatedAt) === 'paused' ? 'paused' : 'playing';
}

/** Derives every player and volume at the time `session.updatedAt`. */
export function createAudioTarget(
  session: Session | null,
  data: PlaybackData,
  masterLevel: number,
): AudioTarget {
  const tracks = session ? createSessionTracks(session, data, masterLevel) : [];
  if (data.previewSoundId !== null) {
    const soundId = data.previewSoundId;
    const gain = computeMasterGain(masterLevel);
    tracks.push(createSoundTrack(getPreviewTrackId(soundId), soundId, PREVIEW_FADER_LEVEL, gain));
  }

  const control = session && {
    state: getControlState(session),
    title: data.selection.name ?? i18n.t('messages.unsavedMixName'),
    subtitle: i18n.t(data.phase === 'standby' ? 'messages.lockScreenStandby' : 'messages.appName'),
  };
  return { control, tracks };
}
