import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';

export function MissingExerciseScreen(): ReactElement {
  return (
    <Screen header={<Header />}>
      <EmptyState
        scene="search"
        title="This exercise isn’t here"
        message="The link may be out of date. There are plenty more in the library."
        action={{ label: 'Browse exercises', onPress: () => router.dismissTo('/exercises') }}
      />
    </Screen>
  );
}
