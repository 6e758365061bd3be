import type { ExerciseCategory } from '@cbt/core';

import type { Tone } from '../ui/palettes';

export const categoryTones: Record<ExerciseCategory, Tone> = {
  anxiety: 'blue',
  stress: 'green',
  motivation: 'amber',
  change: 'rose',
  mindfulness: 'violet',
  panic: 'primary',
};
