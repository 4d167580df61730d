import type { NamedMix } from '@/domain/mix';
import { i18n } from '@/i18n';

/** Fader positions by sound id. The first sound gives a mix its artwork. */
const VOLUMES_BY_MIX = {
  cabinStorm: { 'steady-rain': 80, 'cabin-wind': 45, 'distant-thunder': 50 },
  nightCrossing: { 'slow-swell': 75, 'night-ferry': 45, 'under-the-hull': 35 },
  summerPorch: { 'summer-night': 65, 'forest-brook': 45, 'wind-in-the-pines': 30 },
  sleeperTrain: { 'night-train': 80, 'steady-rain': 40 },
  deepHush: { 'brown-noise': 75, 'box-fan': 45 },
  cradle: { 'brahms-lullaby': 55, womb: 60, heartbeat: 30 },
};

const MIX_KEYS = Object.keys(VOLUMES_BY_MIX) as (keyof typeof VOLUMES_BY_MIX)[];

export const STARTER_MIXES: NamedMix[] = MIX_KEYS.map((key) => ({
  id: `starter:${key}`,
  name: i18n.t(`messages.starterMixes.${key}`),
  layers: Object.entries(VOLUMES_BY_MIX[key]).map(([soundId, volume], order) => ({
    soundId,
    volume,
    muted: false,
    order,
  })),
}));
