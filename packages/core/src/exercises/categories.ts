import { type } from 'arktype';

export const MAX_FOCUS_AREAS = 3;

export const focusAreas = ['anxiety', 'stress', 'motivation', 'change', 'mindfulness'] as const;
export const focusAreaSchema = type.enumerated(...focusAreas);
export type FocusArea = (typeof focusAreas)[number];

export const exerciseCategories = [...focusAreas, 'panic'] as const;
export type ExerciseCategory = (typeof exerciseCategories)[number];

interface CategoryLabels {
  title: string;
  shortTitle: string;
  summary: string;
}

export const categoryLabels: Record<ExerciseCategory, CategoryLabels> = {
  anxiety: {
    title: 'Reducing anxiety',
    shortTitle: 'Anxiety',
    summary: 'Worry, dread, racing thoughts',
  },
  stress: { title: 'Stress and overload', shortTitle: 'Stress', summary: 'Too much, for too long' },
  motivation: {
    title: 'Motivation and energy',
    shortTitle: 'Motivation',
    summary: 'Getting started again',
  },
  change: {
    title: 'Adapting to change',
    shortTitle: 'Change',
    summary: 'Loss, moves, new chapters',
  },
  mindfulness: { title: 'Mindfulness', shortTitle: 'Mindfulness', summary: 'Coming back to now' },
  panic: {
    title: 'Living with panic',
    shortTitle: 'Panic',
    summary: 'Before, during and after an attack',
  },
};
