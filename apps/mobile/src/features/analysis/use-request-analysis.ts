import { createPendingAnalysis, listEntryTexts, validateEntry, type JournalEntry } from '@cbt/core';
import { router } from 'expo-router';
import { useRef } from 'react';

import { useRunAnalysis } from './use-run-analysis';
import { openPaywall } from '../../components/navigation';
import { confirmWrite } from '../../components/save-failure';
import { useAiQuota } from '../../components/use-ai-quota';
import { useServices } from '../../services/services';
import { savePendingAnalysis } from '../../storage/analyses';
import { getSettings } from '../../storage/settings';
import { useStorage } from '../../storage/storage-provider';
import { showToast } from '../../ui/toast';
import { useRequestAiConsent } from '../consent/consent-provider';
import { useOpenCrisisSheet } from '../crisis/crisis-sheet-provider';

/**
 * The returned function resolves to whether an analysis of `entry` is now pending. If not, it has
 * shown the user why. `guardCrisis` is the calling screen's `useCrisisGuard()`.
 */
export function useRequestAnalysis(
  guardCrisis: (...texts: string[]) => boolean,
): (entry: JournalEntry) => Promise<boolean> {
  const storage = useStorage();
  const { clock, isOnline } = useServices();
  const quota = useAiQuota('analysis');
  const openCrisisSheet = useOpenCrisisSheet();
  const requestConsent = useRequestAiConsent();
  const runAnalysis = useRunAnalysis();
  const hasOfferedHelp = useRef(false);

  return async (entry) => {
    const isCrisis = guardCrisis(...listEntryTexts(entry));
    const isOverQuota = quota.isExhausted();
    // Help replaces the Paywall, and postpones the consent sheet, which would cover it, by one tap.
    const wouldCoverHelp = !getSettings(storage).aiConsent && !hasOfferedHelp.current;
    if (isCrisis && (isOverQuota || wouldCoverHelp)) {
      hasOfferedHelp.current = true;
      openCrisisSheet();
      return false;
    }
    if (entry.status === 'draft' || validateEntry(entry, 'analyse').length > 0) {
      router.navigate(`/entry/${entry.id}/edit?validate=analyse`);
      return false;
    }
    if (!isOnline.getValue()) {
      showToast('info', 'You’re offline. Your entry is saved, so you can analyse it later.');
      return false;
    }
    if (isOverQuota) {
      openPaywall({ reason: 'analysis' });
      return false;
    }
    if (!(await requestConsent())) return false;

    const analysis = { ...createPendingAnalysis(entry, clock.now()), crisis: isCrisis };
    return confirmWrite(
      savePendingAnalysis(storage, analysis).then((isSaved) => {
        if (isSaved) void runAnalysis(analysis);
      }),
    );
  };
}
