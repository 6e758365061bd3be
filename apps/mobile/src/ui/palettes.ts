export const lightPalette = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  surfaceMuted: '#EDEAE2',
  border: '#E2DED4',
  outline: '#7F8B8C',
  text: '#1C2B2D',
  textSecondary: '#556365',
  primary: '#1F6560',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEBE7',
  danger: '#AD332C',
  dangerContainer: '#FBE4E0',
  amber: '#96500F',
  amberContainer: '#FCEBCF',
  blue: '#1F5878',
  blueContainer: '#DCEDF6',
  rose: '#8E3B45',
  roseContainer: '#FBE2DD',
  rust: '#8A3410',
  rustContainer: '#FDD9C0',
  green: '#2A6148',
  greenContainer: '#E0EFD9',
  violet: '#4B4591',
  violetContainer: '#E8E3F7',
  thumb: '#FFFFFF',
  scrim: 'rgba(15, 24, 25, 0.55)',
  shadow: 'rgba(28, 43, 45, 0.06)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#0F1819',
  surface: '#1A2628',
  surfaceMuted: '#243234',
  border: '#2C3B3D',
  outline: '#728483',
  text: '#ECF1EE',
  textSecondary: '#A3B3B1',
  primary: '#86D0C2',
  onPrimary: '#0B2523',
  primaryContainer: '#1C3A38',
  danger: '#F5A097',
  dangerContainer: '#3F2220',
  amber: '#F5C073',
  amberContainer: '#3A2E18',
  blue: '#A5D3EC',
  blueContainer: '#1A3342',
  rose: '#F5B8B4',
  roseContainer: '#3E262B',
  rust: '#FFB48A',
  rustContainer: '#48281A',
  green: '#AEDBB0',
  greenContainer: '#1F3527',
  violet: '#C9C0F5',
  violetContainer: '#2B2949',
  thumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.68)',
  shadow: 'rgba(0, 0, 0, 0)',
};

export const panicGradient = ['#0C2230', '#14474F'] as const;

export const panicPalette: Palette = {
  ...darkPalette,
  background: panicGradient[0],
  surface: 'rgba(255, 255, 255, 0.08)',
  surfaceMuted: 'rgba(255, 255, 255, 0.13)',
  border: 'rgba(255, 255, 255, 0.16)',
  text: '#F1F7F5',
  textSecondary: '#B4CFD0',
  primary: '#BFE9DD',
  onPrimary: panicGradient[0],
  primaryContainer: 'rgba(191, 233, 221, 0.14)',
};

/** A foreground colour together with the container colour on which it is legible. */
export type Tone =
  'neutral' | 'primary' | 'danger' | 'amber' | 'blue' | 'rose' | 'rust' | 'green' | 'violet';

interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export function getToneColors(tone: Tone): ColorPair {
  if (tone === 'neutral') return { foreground: 'textSecondary', background: 'surfaceMuted' };
  return { foreground: tone, background: `${tone}Container` };
}
