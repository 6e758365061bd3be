import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';

import type { PanicFlow, PanicStage } from './use-panic-flow';
import { DoubleTapGuard } from '../../components/double-tap-guard';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { layoutStyles, Row } from '../../ui/layout';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE } from '../../ui/tokens';
import { useOpenCrisisSheet } from '../crisis/crisis-sheet-provider';

const actionLabels: Record<PanicStage, string> = {
  breathing: 'Next: grounding',
  grounding: 'Next',
  ratings: 'Finish',
};

export function PanicFooter({ flow }: { flow: PanicFlow }): ReactElement {
  const openCrisisSheet = useOpenCrisisSheet();
  const isLastStep = flow.stage === 'ratings';
  return (
    <>
      <Row gap="sm">
        {flow.stepIndex > 0 && (
          <IconButton
            icon={ChevronLeft}
            label="Back"
            size={BUTTON_HEIGHT}
            onPress={flow.showPreviousStep}
          />
        )}
        <Button
          label={actionLabels[flow.stage]}
          haptic={isLastStep ? 'success' : 'selection'}
          onPress={isLastStep ? flow.leaveFlow : flow.showNextStep}
          style={layoutStyles.fill}
        />
        {isLastStep && <DoubleTapGuard />}
      </Row>
      <Button
        label="Crisis resources"
        variant="plain"
        onPress={openCrisisSheet}
        style={{ minHeight: MIN_TOUCH_SIZE }}
      />
    </>
  );
}
