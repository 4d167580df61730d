import type { ScreenState } from './screenState';

export const LOG_STATES: ScreenState[] = [];
