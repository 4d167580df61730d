export const colors = {
  background: '#0a0e1a',
  sheet: '#131828',
  raised: '#1d2438',
  navigation: '#090c18',
  glass: 'rgba(255, 255, 255, 0.07)',
  glassStrong: 'rgba(255, 255, 255, 0.1)',
  /** Keeps text legible on a card that lies over artwork. */
  glassDark: 'rgba(19, 24, 44, 0.82)',
  border: 'rgba(255, 255, 255, 0.12)',
  divider: 'rgba(255, 255, 255, 0.07)',
  track: 'rgba(255, 255, 255, 0.16)',
  thumbDimmed: '#8a90a6',
  scrim: 'rgba(3, 5, 12, 0.6)',
  backdrop: '#02030a',
  glowIndigo: '#2c3a8c',
  glowTeal: '#12505a',

  /** A fill only: as text on `background` its contrast is below 4.5:1. Use `accentLight`. */
  accent: '#4467e3',
  accentBright: '#7691ff',
  accentLight: '#9db4ff',
  wake: '#ffb59b',
  destructive: '#ff9a9a',
  success: '#8ed69a',

  text: '#f4f6ff',
  textSecondary: 'rgba(255, 255, 255, 0.68)',
  textMuted: 'rgba(255, 255, 255, 0.56)',
  onAccent: '#ffffff',
  onWake: '#24141c',

  nightBackground: '#000000',
  nightText: '#6f4b38',
} as const;

export type ColorName = keyof typeof colors;

/** `hexColor` must have the form #rrggbb; `opacity` is in [0, 1]. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alphaByte = Math.round(opacity * 255);
  return `${hexColor}${alphaByte.toString(16).padStart(2, '0')}`;
}

export const shadows = {
  accentGlow: `0 4px 28px ${applyOpacity(colors.accent, 0.55)}`,
  floating: '0 8px 28px rgba(0, 0, 0, 0.5)',
  thumb: '0 1px 4px rgba(0, 0, 0, 0.4)',
} as const;
