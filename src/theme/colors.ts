import type { Category } from '../domain/places/place';

export const darkColors = {
  background: '#0a0b14',
  surface: '#111320',
  surfaceRaised: '#1a1d2e',
  outline: '#262a44',
  foreground: '#e2e8f0',
  foregroundSubtle: '#94a3b8',
  primary: '#5558e6',
  onPrimary: '#ffffff',
  primaryForeground: '#818cf8',
  market: '#fbbf24',
  sunset: '#ff9a62',
  festival: '#f472b6',
  positive: '#34d399',
  destructive: '#f87171',
  routeShield: '#1450b4',
  scrim: '#000000b3',
  mapWater: '#0a0b14',
  mapLand: '#171a2b',
  mapRoad: '#30365a',
};

export type Colors = typeof darkColors;

export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#ffffff',
  surface: '#f8f8fd',
  surfaceRaised: '#f0f0f8',
  outline: '#e2e4ee',
  foreground: '#1a1b2e',
  foregroundSubtle: '#4b5563',
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  primaryForeground: '#4f46e5',
  market: '#9a4a06',
  sunset: '#b4380f',
  festival: '#b0195f',
  positive: '#046c4e',
  destructive: '#b91c1c',
  routeShield: '#1450b4',
  scrim: '#1a1b2e73',
  mapWater: '#dbe6f8',
  mapLand: '#f6f6fb',
  mapRoad: '#c9cce0',
};

export const CATEGORY_COLOR_NAMES: Record<Category, ColorName> = {
  market: 'market',
  sunset: 'sunset',
  festival: 'festival',
  attraction: 'primaryForeground',
};

/** Returns a `#rrggbb` colour at 12% opacity: the ground of a pill or banner in that colour. */
export function getTint(color: string): string {
  return `${color}1f`;
}
