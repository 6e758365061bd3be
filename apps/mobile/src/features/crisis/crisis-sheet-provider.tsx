import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { CrisisSheet } from './crisis-sheet';
import { openPanicHelp } from '../../components/panic-help-button';
import { useRequiredContext } from '../../services/use-required-context';

interface CrisisSheetProviderProps extends PropsWithChildren {
  /** Runs when "Breathe with me" closes the sheet. */
  onBreathe?: () => void;
  /** `false` outside the `(private)` group, which holds the editor's route. */
  canOpenPlanEditor?: boolean;
}

const OpenSheetContext = createContext<(() => void) | undefined>(undefined);
const IsOpenContext = createContext(false);

/** Holds the sheet above the stack, so that it stays open when the calling screen closes. */
export function CrisisSheetProvider({
  onBreathe = openPanicHelp,
  canOpenPlanEditor = true,
  children,
}: CrisisSheetProviderProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  return (
    <OpenSheetContext value={openSheet}>
      <IsOpenContext value={isOpen}>{children}</IsOpenContext>
      {isOpen && (
        <CrisisSheet
          canOpenPlanEditor={canOpenPlanEditor}
          onBreathe={onBreathe}
          onClose={() => setIsOpen(false)}
        />
      )}
    </OpenSheetContext>
  );
}

export function useOpenCrisisSheet(): () => void {
  return useRequiredContext(OpenSheetContext, 'CrisisSheetProvider');
}

export function useIsCrisisSheetOpen(): boolean {
  return useContext(IsOpenContext);
}
