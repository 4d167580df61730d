import type { ScreenState } from './screenState';

export const PAYWALL_STATES: ScreenState[] = [];
