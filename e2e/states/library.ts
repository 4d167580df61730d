import type { ScreenState } from './screenState';

export const LIBRARY_STATES: ScreenState[] = [];
