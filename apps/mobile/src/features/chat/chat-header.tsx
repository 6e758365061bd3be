import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AiStandingLabel } from '../../components/ai-notices';
import { PanicHelpButton } from '../../components/panic-help-button';
import { Header } from '../../ui/header';
import { spacing } from '../../ui/tokens';

export function ChatHeader({ title }: { title?: string }): ReactElement {
  return (
    <>
      <Header title={title || 'AI guide'} titleAlign="left" actions={<PanicHelpButton />} />
      <View style={styles.label}>
        <AiStandingLabel />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the label on one line on a 320-point screen.
  label: { marginHorizontal: -spacing.lg, paddingBottom: spacing.sm },
});
