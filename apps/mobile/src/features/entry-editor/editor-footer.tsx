import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { BUTTON_HEIGHT, spacing } from '../../ui/tokens';
import { AnalysisAvailability } from '../analysis/analysis-availability';

interface EditorFooterProps {
  isLastPart: boolean;
  onDelete: () => void;
  onAnalyse: () => void;
  onContinue: () => void;
}

const MIN_WIDTH_FOR_FULL_LABEL = 375;

export function EditorFooter({
  isLastPart,
  onDelete,
  onAnalyse,
  onContinue,
}: EditorFooterProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_FULL_LABEL;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <>
      {isLastPart && !isKeyboardVisible && <AnalysisAvailability />}
      <Row gap="sm">
        <IconButton icon={Trash} label="Delete entry" size={BUTTON_HEIGHT} onPress={onDelete} />
        <Button
          label={isNarrow ? 'Analyse' : 'Analyse with AI'}
          aria-label="Analyse with AI"
          icon={isNarrow ? undefined : Sparkles}
          variant="tonal"
          onPress={onAnalyse}
          style={styles.analyseButton}
        />
        <Button label={isLastPart ? 'Finish' : 'Next'} onPress={onContinue} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ analyseButton: { flex: 1, paddingHorizontal: spacing.sm } });
