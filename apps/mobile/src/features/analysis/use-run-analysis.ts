import type { Analysis } from '@cbt/core';

import { requestFailureMessages } from '../../components/ai-notices';
import { useAiQuota } from '../../components/use-ai-quota';
import { getRequestFailure } from '../../services/request-error';
import { useServices } from '../../services/services';
import { saveAnalysisOutcome } from '../../storage/analyses';
import { createAutosaver } from '../../storage/autosaver';
import { getSettings } from '../../storage/settings';
import { StorageClosedError } from '../../storage/storage';
import { useStorage } from '../../storage/storage-provider';
import { showToast } from '../../ui/toast';
import { useOpenCrisisSheet } from '../crisis/crisis-sheet-provider';
import { useEntitlementCache } from '../subscription/entitlement-provider';

/**
 * The returned function sends a pending analysis and stores its outcome. It uses no component
 * state, so it finishes after the calling screen has closed.
 */
export function useRunAnalysis(): (analysis: Analysis) => Promise<void> {
  const storage = useStorage();
  const { aiClient, clock, accessibility } = useServices();
  const quota = useAiQuota('analysis');
  const entitlementCache = useEntitlementCache();
  const openCrisisSheet = useOpenCrisisSheet();

  /** `onSaved` is not called if the analysis or its entry was deleted during the request. */
  async function saveOutcome(outcome: Analysis, onSaved: () => void): Promise<void> {
    async function writeOutcome(analysis: Analysis): Promise<void> {
      const updatedAt = clock.now().toISOString();
      if (await saveAnalysisOutcome(storage, { ...analysis, updatedAt })) onSaved();
    }

    try {
      await writeOutcome(outcome);
    } catch (error) {
      if (error instanceof StorageClosedError) return;
      showToast('error', 'The analysis isn’t saved yet. Check your phone’s free space.');
      // The autosaver retries until the write succeeds.
      createAutosaver(writeOutcome).schedule(outcome);
    }
  }

  return async (analysis) => {
    try {
      const { anonId } = getSettings(storage);
      const result = await aiClient.analyse(analysis.analysedFields, { anonId });
      quota.recordUsage();
      const crisis = analysis.crisis || result.crisis;
      await saveOutcome({ ...analysis, ...result, crisis, state: 'done' }, () => {
        accessibility.announceText('Your analysis is ready');
        // A pending analysis is flagged by the local guard, which has already offered help.
        if (result.crisis && !analysis.crisis) openCrisisSheet();
      });
    } catch (error) {
      const failure = getRequestFailure(error);
      if (failure === 'quota-exceeded') {
        quota.recordExhaustion();
        // The server applied the free quota, so a cached subscription may have lapsed.
        entitlementCache.refreshEntitlement().catch(() => undefined);
      }
      await saveOutcome({ ...analysis, state: 'failed' }, () =>
        showToast('error', requestFailureMessages[failure]),
      );
    }
  };
}
