import { categoryLabels, type Exercise } from '@cbt/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ExerciseGate } from './exercise-gate';
import { FavouriteButton } from './favourite-button';
import { PastSessions, SessionCountRow } from './past-sessions';
import { categoryTones } from '../../components/category-tones';
import { ExercisePicture } from '../../components/exercise-picture';
import { LoadFailureNotice } from '../../components/load-failure-notice';
import { useOpenExercise } from '../../components/navigation';
import { useFocusedQuery } from '../../components/use-focused-query';
import { useUpdateSettings } from '../../components/use-update-settings';
import { loadExerciseActivity, type ExerciseActivity } from '../../storage/sessions';
import { useSettings } from '../../storage/settings';
import { tables } from '../../storage/tables';
import type { QueryResult, StorageQuery } from '../../storage/use-storage-query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { SwitchRow } from '../../ui/list-row';
import { getToneColors } from '../../ui/palettes';
import { Screen } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

const HERO_HEIGHT_RATIO = 0.35;

function useExerciseActivity(exerciseId: string): QueryResult<ExerciseActivity> {
  const query = useMemo<StorageQuery<ExerciseActivity>>(
    () => ({
      tables: [tables.sessions],
      load: (storage) => loadExerciseActivity(storage, exerciseId),
    }),
    [exerciseId],
  );
  return useFocusedQuery(query);
}

function RationaleCard({ exercise }: { exercise: Exercise }): ReactElement {
  const tone = categoryTones[exercise.category];
  const { foreground } = getToneColors(tone);
  return (
    <Card tone={tone}>
      <Row gap="md">
        <Icon icon={Lightbulb} color={foreground} />
        <Text variant="bodyStrong" color={foreground} accessibilityRole="header">
          Why it helps
        </Text>
      </Row>
      <Text>{exercise.whyItHelps}</Text>
    </Card>
  );
}

function ExerciseDetail({ exercise }: { exercise: Exercise }): ReactElement {
  const { readAloud } = useSettings();
  const updateSettings = useUpdateSettings();
  const openExercise = useOpenExercise();
  const heroHeight = useWindowDimensions().height * HERO_HEIGHT_RATIO;
  const { status, data: activity, retry } = useExerciseActivity(exercise.id);
  const hasSessions = activity !== undefined && activity.finishedCount > 0;

  return (
    <Screen
      hero={<ExercisePicture exercise={exercise} style={{ height: heroHeight }} />}
      header={<Header isOverPicture actions={<FavouriteButton exerciseId={exercise.id} />} />}
      footer={
        <Button
          label={activity?.unfinishedSession ? 'Resume' : 'Start'}
          icon={Play}
          onPress={() => openExercise(exercise, 'player')}
        />
      }
    >
      <Row wrap gap="sm">
        <Tag
          label={categoryLabels[exercise.category].title}
          tone={categoryTones[exercise.category]}
        />
        <Tag label={exercise.method} />
        <Tag label={`${exercise.minutes} min`} />
      </Row>
      <Text variant="title">{exercise.title}</Text>
      <Text>{exercise.description}</Text>
      <RationaleCard exercise={exercise} />
      <ListGroup>
        <SwitchRow
          icon={Volume2}
          title="Read steps aloud"
          subtitle={
            readAloud
              ? 'Timed steps move on by themselves. What you write is never spoken.'
              : undefined
          }
          isOn={readAloud}
          onChange={(isOn) => void updateSettings({ readAloud: isOn })}
        />
        {hasSessions && <SessionCountRow exerciseId={exercise.id} activity={activity} />}
      </ListGroup>
      {hasSessions && <PastSessions exerciseId={exercise.id} activity={activity} />}
      {status === 'failed' && (
        <LoadFailureNotice title="Past sessions didn’t load" onRetry={retry} />
      )}
    </Screen>
  );
}

export function DetailScreen(): ReactElement {
  return <ExerciseGate destination="detail" component={ExerciseDetail} />;
}
