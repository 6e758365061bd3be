import { MAX_FOCUS_AREAS } from '@cbt/core';
import type { ReactElement } from 'react';

import { FocusAreaPicker } from '../../components/focus-area-picker';
import { useUpdateSettings } from '../../components/use-update-settings';
import { useSettings } from '../../storage/settings';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function FocusAreasScreen(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Screen header={<Header title="Focus areas" />}>
      <Text variant="title">What would help&nbsp;most?</Text>
      <Text color="textSecondary">{`Pick up to ${MAX_FOCUS_AREAS}, or none for a mix.`}</Text>
      <FocusAreaPicker
        value={settings.focusAreas}
        onChange={(focusAreas) => void updateSettings({ focusAreas })}
      />
    </Screen>
  );
}
