import type { ExerciseCategory } from '@cbt/core';
import type { ComponentType, PropsWithChildren } from 'react';

import type { SkyColors } from '../sky';
import { ForestLandscape } from './forest-landscape';
import { MountainsLandscape } from './mountains-landscape';
import { NightLandscape } from './night-landscape';
import { SeaLandscape } from './sea-landscape';
import { ShoreLandscape } from './shore-landscape';
import { SunriseLandscape } from './sunrise-landscape';

interface CategoryLandscape {
  /** Draws its children between its background and its foreground. */
  Landscape: ComponentType<PropsWithChildren>;
  skies: readonly [SkyColors, ...SkyColors[]];
}

export const categoryLandscapes: Record<ExerciseCategory, CategoryLandscape> = {
  anxiety: {
    Landscape: SeaLandscape,
    skies: [
      { top: '#CDE8F5', horizon: '#EDF6F2' },
      { top: '#B7DCF0', horizon: '#E4F3F6' },
      { top: '#D3E4F5', horizon: '#FDEBDC' },
    ],
  },
  stress: {
    Landscape: ForestLandscape,
    skies: [
      { top: '#DDEFD5', horizon: '#F5F6DC' },
      { top: '#CBE7DA', horizon: '#EDF5DF' },
      { top: '#E9EFC8', horizon: '#FBF0D2' },
    ],
  },
  motivation: {
    Landscape: SunriseLandscape,
    skies: [
      { top: '#FFE9B8', horizon: '#FFC98A' },
      { top: '#FFDDB0', horizon: '#FFBE8F' },
      { top: '#FCEFC4', horizon: '#FFD782' },
    ],
  },
  change: {
    Landscape: MountainsLandscape,
    skies: [
      { top: '#FBD9D0', horizon: '#FFEEDD' },
      { top: '#F6D2D8', horizon: '#FDE8E0' },
      { top: '#FCDFC8', horizon: '#FFF2E0' },
    ],
  },
  mindfulness: {
    Landscape: NightLandscape,
    skies: [
      { top: '#4B4591', horizon: '#B79AD0' },
      { top: '#38407F', horizon: '#9396D2' },
      { top: '#553F86', horizon: '#C897C2' },
    ],
  },
  panic: {
    Landscape: ShoreLandscape,
    skies: [
      { top: '#0F2F3D', horizon: '#2F7C7A' },
      { top: '#14384A', horizon: '#3F8A88' },
      { top: '#0C2230', horizon: '#226168' },
    ],
  },
};
