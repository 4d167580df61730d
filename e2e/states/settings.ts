import type { ScreenState } from './screenState';

export const SETTINGS_STATES: ScreenState[] = [];
