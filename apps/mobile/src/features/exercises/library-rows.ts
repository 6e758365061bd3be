import { exerciseCategories, type Exercise, type ExerciseCategory } from '@cbt/core';

export type LibraryFilter = 'all' | 'favourites' | ExerciseCategory;

export type LibraryRow =
  | { kind: 'heading'; key: string; category: ExerciseCategory }
  | { kind: 'exercise'; key: string; exercise: Exercise; isFavourite: boolean };

/** Lists the exercises that pass `filter`, each category under its heading. */
export function buildLibraryRows(
  exercises: readonly Exercise[],
  filter: LibraryFilter,
  favouriteIds: ReadonlySet<string> = new Set(),
): LibraryRow[] {
  const visibleExercises = exercises.filter(({ id, category }) =>
    filter === 'favourites' ? favouriteIds.has(id) : filter === 'all' || filter === category,
  );
  return exerciseCategories.flatMap((category): LibraryRow[] => {
    const exerciseRows = visibleExercises
      .filter((exercise) => exercise.category === category)
      .map((exercise): LibraryRow => {
        const isFavourite = favouriteIds.has(exercise.id);
        return { kind: 'exercise', key: exercise.id, exercise, isFavourite };
      });
    if (exerciseRows.length === 0) return [];
    return [{ kind: 'heading', key: category, category }, ...exerciseRows];
  });
}
