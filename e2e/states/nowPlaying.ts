import type { ScreenState } from './screenState';

export const NOW_PLAYING_STATES: ScreenState[] = [];
