import { canOpenExercise, findExercise, type Exercise } from '@cbt/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';

import { MissingExerciseScreen } from './missing-exercise-screen';
import type { ExerciseDestination, PaywallTrigger } from '../../components/navigation';
import { useIsPremium } from '../../components/use-is-premium';

interface ExerciseGateProps {
  destination: ExerciseDestination;
  component: ComponentType<{ exercise: Exercise }>;
}

function AccessCheck({
  exercise,
  destination,
  component: Component,
}: ExerciseGateProps & { exercise: Exercise }): ReactElement {
  // Access is decided on arrival, so that a subscription which lapses never interrupts an exercise.
  const [canOpen] = useState(canOpenExercise(exercise, useIsPremium()));
  if (canOpen) return <Component exercise={exercise} />;
  const params: PaywallTrigger = { reason: 'exercise', exerciseId: exercise.id, destination };
  return <Redirect href={{ pathname: '/paywall', params }} />;
}

/** Renders `component` for the route's exercise. A link to a locked one leads to the Paywall. */
export function ExerciseGate(props: ExerciseGateProps): ReactElement {
  const exercise = findExercise(useLocalSearchParams<{ id: string }>().id);
  if (!exercise) return <MissingExerciseScreen />;
  return <AccessCheck key={exercise.id} exercise={exercise} {...props} />;
}
