import type { UnsequencedMessage } from '@cbt/core';
import { useNavigation } from 'expo-router';

import { requestReply } from './request-reply';
import { requestFailureMessages } from '../../components/ai-notices';
import { openPaywall } from '../../components/navigation';
import { useAiQuota } from '../../components/use-ai-quota';
import type { RequestFailure } from '../../services/request-error';
import { useServices } from '../../services/services';
import { discardLiveReply, startLiveReply } from '../../storage/live-replies';
import { appendMessages } from '../../storage/messages';
import { useStorage } from '../../storage/storage-provider';
import { showToast } from '../../ui/toast';
import { useRequestAiConsent } from '../consent/consent-provider';
import { useOpenCrisisSheet } from '../crisis/crisis-sheet-provider';

/**
 * The returned function checks the quota and consent, stores `message` and starts its request. It
 * resolves to whether the message was stored, without waiting for the reply. `isAfterCrisis` says
 * that the conversation's last message is flagged.
 */
export function useSubmitMessage(
  isAfterCrisis: boolean,
): (message: UnsequencedMessage) => Promise<boolean> {
  const storage = useStorage();
  const { aiClient, clock } = useServices();
  const navigation = useNavigation();
  const { isExhausted, recordUsage, recordExhaustion } = useAiQuota('message');
  const requestConsent = useRequestAiConsent();
  const openCrisisSheet = useOpenCrisisSheet();

  function refuseOverLimit(isCrisis: boolean): void {
    // An answer to a flagged reply can be a bare "No", which the local guard does not flag.
    if (isCrisis || isAfterCrisis) openCrisisSheet();
    else openPaywall({ reason: 'message' });
  }

  function reportFailure(failure: RequestFailure, isCrisis: boolean): void {
    const isOverLimit = failure === 'quota-exceeded';
    if (isOverLimit) recordExhaustion();
    // The user may be in Panic help. The message is marked "Not sent" when they return.
    if (!navigation.isFocused()) return;
    if (isOverLimit) refuseOverLimit(isCrisis);
    else showToast('error', requestFailureMessages[failure]);
  }

  return async (message) => {
    if (isExhausted()) {
      refuseOverLimit(message.crisis);
      return false;
    }
    if (!(await requestConsent())) return false;

    startLiveReply(storage, message);
    try {
      await appendMessages(storage, [message]);
    } catch {
      discardLiveReply(storage, message.conversationId);
      showToast('error', 'Not sent, but your words are still here. Check your phone’s free space.');
      return false;
    }
    void requestReply({
      storage,
      aiClient,
      clock,
      message,
      onCrisis: openCrisisSheet,
      onSuccess: recordUsage,
      onFailure: reportFailure,
    });
    return true;
  };
}
