import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { CrisisSheet } from './crisis-sheet';
import { useRequiredContext } from '../../services/use-required-context';

const CrisisSheetContext = createContext<(() => void) | undefined>(undefined);

/** Holds the sheet above the stack, so that it stays open when the calling screen closes. */
export function CrisisSheetProvider({ children }: PropsWithChildren): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  return (
    <CrisisSheetContext value={openSheet}>
      {children}
      {isOpen && <CrisisSheet onClose={() => setIsOpen(false)} />}
    </CrisisSheetContext>
  );
}

export function useOpenCrisisSheet(): () => void {
  return useRequiredContext(CrisisSheetContext, 'CrisisSheetProvider');
}
