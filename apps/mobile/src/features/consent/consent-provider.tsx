import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { ConsentSheet } from './consent-sheet';
import { useUpdateSettings } from '../../components/use-update-settings';
import { useRequiredContext } from '../../services/use-required-context';
import { getSettings } from '../../storage/settings';
import { useStorage } from '../../storage/storage-provider';

type RequestConsent = () => Promise<boolean>;

const ConsentContext = createContext<RequestConsent | undefined>(undefined);

export function ConsentProvider({ children }: PropsWithChildren): ReactElement {
  const storage = useStorage();
  const updateSettings = useUpdateSettings();
  const [pendingRequest, setPendingRequest] = useState<{
    resolve: (isGranted: boolean | Promise<boolean>) => void;
  }>();

  const requestConsent = useCallback<RequestConsent>(() => {
    if (getSettings(storage).aiConsent) return Promise.resolve(true);
    return new Promise((resolve) => setPendingRequest({ resolve }));
  }, [storage]);

  function answerRequest(isAgreed: boolean): void {
    setPendingRequest(undefined);
    pendingRequest?.resolve(isAgreed && updateSettings({ aiConsent: true }));
  }

  return (
    <ConsentContext value={requestConsent}>
      {children}
      <ConsentSheet
        isOpen={pendingRequest !== undefined}
        onAgree={() => answerRequest(true)}
        onDecline={() => answerRequest(false)}
      />
    </ConsentContext>
  );
}

/** The returned function asks for consent if it is missing, and resolves to whether it is given. */
export function useRequestAiConsent(): RequestConsent {
  return useRequiredContext(ConsentContext, 'ConsentProvider');
}
