import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ContactList } from './contact-list';
import { PartList } from './part-list';
import { IllustratedIntro } from '../../components/illustrated-intro';
import { PanicHelpButton } from '../../components/panic-help-button';
import { useUpdateSettings } from '../../components/use-update-settings';
import { useSettings } from '../../storage/settings';
import { Header } from '../../ui/header';
import { ListGroup } from '../../ui/list-group';
import { SwitchRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function SafetyPlanScreen(): ReactElement {
  const { showSafetyPlanWhenLocked } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Screen header={<Header actions={<PanicHelpButton />} />}>
      <IllustratedIntro
        scene="safety"
        title="My safety plan"
        message="Write it on a calmer day, so it’s ready for a hard one. Start anywhere. One line is enough."
      />
      <Text variant="heading" style={styles.heading}>
        People to call
      </Text>
      <ContactList />
      <Text variant="heading" style={styles.heading}>
        Seven steps, in my words
      </Text>
      <PartList />
      <Text variant="heading" style={styles.heading}>
        With app lock on
      </Text>
      <ListGroup>
        <SwitchRow
          title="Show while locked"
          subtitle="Reach your contacts and plan from Panic help without unlocking. Anyone holding your phone could read them."
          isOn={showSafetyPlanWhenLocked}
          onChange={(isOn) => void updateSettings({ showSafetyPlanWhenLocked: isOn })}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
});
