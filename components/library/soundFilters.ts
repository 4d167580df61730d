import type { TFunction } from 'i18next';

import type { SoundFamily } from '@/domain/sound';
import type { SoundFilter } from '@/domain/soundSearch';
import { colors, familyColors, familyIcons, type IconName } from '@/theme';

export const FILTER_ICONS: Record<SoundFilter, IconName> = {
  all: 'apps',
  favorites: 'heart',
  ...familyIcons,
};

export const FILTER_COLORS: Record<SoundFilter, string> = {
  all: colors.accentLight,
  favorites: colors.wake,
  ...familyColors,
};

export function isFamilyFilter(filter: SoundFilter): filter is SoundFamily {
  return filter !== 'all' && filter !== 'favorites';
}

export function getFilterName(filter: SoundFilter, t: TFunction): string {
  return isFamilyFilter(filter) ? t(`common.families.${filter}`) : t(`library.filters.${filter}`);
}
