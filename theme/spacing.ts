export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { tile: 14, field: 18, card: 24, sheet: 32, pill: 999 } as const;

export const sizes = {
  screenPadding: 24,
  touchTarget: 44,
  buttonHeight: 52,
  railWidth: 96,
  dialogWidth: 400,
  sheetWidth: 480,
  contentWidth: 680,
  wideContentWidth: 1120,
} as const;
