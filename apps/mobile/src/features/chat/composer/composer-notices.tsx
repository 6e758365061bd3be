import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { OfflineNotice, OfflineTag } from '../../../components/ai-notices';
import { SaveFailureNotice } from '../../../components/save-failure';
import { useIsOnline } from '../../../services/use-device-state';
import { radii, spacing } from '../../../ui/tokens';
import { CrisisBanner } from '../../crisis/crisis-banner';

interface ComposerNoticesProps {
  /** The window's height above the keyboard. */
  availableHeight: number;
  isFlagged: boolean;
  hasSaveFailed: boolean;
  onRetrySave: () => void;
}

// Taller notices scroll, so that large text cannot push the field off a small screen.
const MAX_HEIGHT_RATIO = 0.3;
const MIN_HEIGHT_FOR_DETAILS = 640;

export function ComposerNotices({
  availableHeight,
  isFlagged,
  hasSaveFailed,
  onRetrySave,
}: ComposerNoticesProps): ReactElement | null {
  const isOnline = useIsOnline();
  const isCompact = availableHeight < MIN_HEIGHT_FOR_DETAILS;
  if (isOnline && !isFlagged && !hasSaveFailed) return null;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { maxHeight: availableHeight * MAX_HEIGHT_RATIO }]}
      contentContainerStyle={styles.content}
    >
      {isFlagged && <CrisisBanner />}
      {hasSaveFailed && <SaveFailureNotice onRetry={onRetrySave} />}
      {!isOnline && (isCompact ? <OfflineTag /> : <OfflineNotice />)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, borderRadius: radii.card },
  content: { gap: spacing.sm },
});
