import type { ColorName } from './palettes';

export type ButtonVariant = 'primary' | 'tonal' | 'muted' | 'surface' | 'danger' | 'plain';

export const buttonColors: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  muted: { foreground: 'text', background: 'surfaceMuted' },
  surface: { foreground: 'text', background: 'surface' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  plain: { foreground: 'primary' },
};
