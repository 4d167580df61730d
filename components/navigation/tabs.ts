/** Each `name` is a route in app/(tabs)/. */
export const TABS = [
  { name: 'index', href: '/', icon: 'weather-night' },
  { name: 'library', href: '/library', icon: 'waveform' },
  { name: 'mixer', href: '/mixer', icon: 'tune-vertical-variant' },
  { name: 'log', href: '/log', icon: 'chart-box-outline' },
  { name: 'settings', href: '/settings', icon: 'cog-outline' },
] as const;

export type TabName = (typeof TABS)[number]['name'];
