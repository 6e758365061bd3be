import { categoryLabels, type ProgrammeStatus } from '@cbt/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ProgrammeDayRow } from './programme-day-row';
import { ProgrammeLoader } from './programme-loader';
import { openProgrammeDay } from './programme-navigation';
import { formatCompletedDays } from './programme-progress-bar';
import { categoryTones } from '../../components/category-tones';
import { confirmWrite } from '../../components/save-failure';
import { useServices } from '../../services/services';
import { restartProgramme } from '../../storage/programmes';
import { useStorage } from '../../storage/storage-provider';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Header } from '../../ui/header';
import { Illustration } from '../../ui/illustrations/illustration';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { Screen } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

const HERO_HEIGHT_RATIO = 0.3;

function ProgrammeOverview({ status }: { status: ProgrammeStatus }): ReactElement {
  const { programme, nextDay } = status;
  const { focusArea } = programme;
  const storage = useStorage();
  const { clock } = useServices();
  const heroHeight = useWindowDimensions().height * HERO_HEIGHT_RATIO;
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);

  function confirmRestart(): void {
    setIsConfirmingRestart(false);
    void confirmWrite(restartProgramme(storage, focusArea, clock.now()));
  }

  const mainButton = nextDay ? (
    <Button
      label={`Start day ${nextDay.dayIndex + 1}`}
      onPress={() => openProgrammeDay(focusArea, nextDay.dayIndex)}
    />
  ) : (
    <Button
      label="Do it again"
      variant="tonal"
      icon={RotateCcw}
      onPress={() => setIsConfirmingRestart(true)}
    />
  );

  return (
    <Screen
      header={<Header isOverPicture />}
      hero={<Illustration scene={focusArea} style={{ height: heroHeight }} />}
      footer={mainButton}
    >
      <Row wrap gap="sm">
        <Tag label={categoryLabels[focusArea].title} tone={categoryTones[focusArea]} />
        {status.completedDayIndexes.size > 0 && <Tag label={formatCompletedDays(status)} />}
      </Row>
      <Text variant="title">{programme.title}</Text>
      <Text>{programme.description}</Text>
      <ListGroup>
        {programme.days.map((day, dayIndex) => (
          <ProgrammeDayRow key={day.title} status={status} day={day} dayIndex={dayIndex} />
        ))}
      </ListGroup>
      <Text variant="footnote" color="textSecondary" align="center">
        Go at your own pace. If you miss a day, your place is kept.
      </Text>
      <Dialog
        isOpen={isConfirmingRestart}
        title="Start from day one?"
        message="The days will be unticked. What you wrote stays."
        confirmLabel="Start again"
        onConfirm={confirmRestart}
        onCancel={() => setIsConfirmingRestart(false)}
      />
    </Screen>
  );
}

export function ProgrammeScreen(): ReactElement {
  return <ProgrammeLoader>{(status) => <ProgrammeOverview status={status} />}</ProgrammeLoader>;
}
