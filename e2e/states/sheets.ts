import type { ScreenState } from './screenState';

export const SHEET_STATES: ScreenState[] = [];
