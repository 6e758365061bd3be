import { canOpenExercise, searchExercises, type Exercise } from '@cbt/core';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';

import { useIsPremium } from '../../../components/use-is-premium';
import { Button } from '../../../ui/button';
import { ListGroup } from '../../../ui/list-group';
import { SearchField } from '../../../ui/search-field';
import { Text } from '../../../ui/text';
import { ExerciseRow } from '../exercise-row';

interface ExercisePickerProps {
  selectedId: string | undefined;
  /** `undefined` removes the link. */
  onSelect: (exercise: Exercise | undefined) => void;
}

// Each row draws a vector picture, and mounting the whole catalogue would delay the sheet.
const INITIAL_ROW_COUNT = 13;

export function ExercisePicker({ selectedId, onSelect }: ExercisePickerProps): ReactElement {
  const isPremium = useIsPremium();
  const [searchText, setSearchText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const matches = searchExercises(searchText);
  const unlockedMatches = matches.filter((exercise) => canOpenExercise(exercise, isPremium));
  const lockedMatches = matches.filter((exercise) => !canOpenExercise(exercise, isPremium));
  const rowCount = isExpanded ? matches.length : INITIAL_ROW_COUNT;

  return (
    <>
      <SearchField label="Search exercises" value={searchText} onChangeText={setSearchText} />
      {selectedId !== undefined && (
        <Button
          label="Remove the link"
          icon={Unlink}
          variant="tonal"
          size="compact"
          onPress={() => onSelect(undefined)}
        />
      )}
      {matches.length === 0 ? (
        <Text color="textSecondary" align="center">
          No exercise matches that. Try another word.
        </Text>
      ) : (
        <ListGroup>
          {[...unlockedMatches, ...lockedMatches].slice(0, rowCount).map((exercise) => (
            <ExerciseRow
              key={exercise.id}
              exercise={exercise}
              actionIcon={exercise.id === selectedId ? Check : Plus}
              onPress={() => onSelect(exercise)}
            />
          ))}
        </ListGroup>
      )}
      {rowCount < matches.length && (
        <Button label="Show all exercises" variant="plain" onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
