import { normaliseSearchText } from '../common';
import { exerciseCatalogue } from './catalogue';
import type { Exercise } from './exercise';

function normaliseTitle(text: string): string {
  return normaliseSearchText(text).replace(/['",.?]/g, '');
}

/** Lists the exercises whose title holds every word of `searchText`, in any case or accent. */
export function searchExercises(searchText: string): Exercise[] {
  const searchWords = normaliseTitle(searchText).split(/\s+/);
  return exerciseCatalogue.filter((exercise) => {
    const title = normaliseTitle(exercise.title);
    return searchWords.every((word) => title.includes(word));
  });
}
