import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { PanicSteps } from './panic-steps';
import { usePanicFlow } from './use-panic-flow';
import { useKeepAwake } from '../../services/use-keep-awake';
import { OverlayHost, OverlayProvider } from '../../ui/overlay-host';
import { ThemeContext, themes } from '../../ui/theme';
import { useBackButton } from '../../ui/use-back-button';
import { CrisisSheetProvider } from '../crisis/crisis-sheet-provider';

/** Sits outside the `(private)` group, so it hosts its own overlays and assumes no storage. */
export function PanicScreen(): ReactElement {
  const flow = usePanicFlow();
  useKeepAwake();
  useBackButton(flow.stepIndex > 0 ? flow.showPreviousStep : flow.leaveFlow);
  return (
    <ThemeContext value={themes.panic}>
      <StatusBar style="light" />
      <OverlayProvider>
        <CrisisSheetProvider onBreathe={flow.restartRound} canOpenPlanEditor={false}>
          <OverlayHost>
            <PanicSteps flow={flow} />
          </OverlayHost>
        </CrisisSheetProvider>
      </OverlayProvider>
    </ThemeContext>
  );
}
