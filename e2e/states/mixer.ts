import type { ScreenState } from './screenState';

export const MIXER_STATES: ScreenState[] = [];
