import { detectCrisisRisk, isBlank, MAX_MESSAGE_LENGTH, type Conversation } from '@cbt/core';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../../services/services';
import { useIsOnline, useObservable } from '../../../services/use-device-state';
import { saveUnsentText } from '../../../storage/conversations';
import { useSettings } from '../../../storage/settings';
import { useAutosaver } from '../../../storage/use-autosaver';
import { useOpenCrisisSheet } from '../../crisis/crisis-sheet-provider';
import { useChatActions } from '../chat-actions';

export const TYPING_PAUSE_MS = 1200;

interface ComposerState {
  text: string;
  isTooLong: boolean;
  canSend: boolean;
  /** The text signals a crisis, and the Crisis sheet has opened for it. */
  isFlagged: boolean;
  hasSaveFailed: boolean;
  changeText: (text: string) => void;
  sendMessage: () => Promise<void>;
  retrySave: () => void;
}

export function useComposer(conversation: Conversation): ComposerState {
  const { clock } = useServices();
  const { aiConsent } = useSettings();
  const { isAwaitingReply, sendText } = useChatActions();
  const isOnline = useIsOnline();
  const openCrisisSheet = useOpenCrisisSheet();
  const autosaver = useAutosaver(saveUnsentText);
  const saveStatus = useObservable(autosaver.status);
  const [text, setText] = useState(conversation.unsentText);
  const latestText = useRef(text);
  const [isFlagged, setIsFlagged] = useState(false);
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const isSendAvailable = isOnline && !isAwaitingReply && !isTooLong;

  // While Send is unavailable, a pause in typing runs the crisis guard in its place.
  useEffect(() => {
    if (isSendAvailable && !isFlagged) return;
    const timer = setTimeout(() => {
      const isCrisis = detectCrisisRisk(text);
      if (isCrisis && !isFlagged) openCrisisSheet();
      setIsFlagged(isCrisis);
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, isSendAvailable, isFlagged, openCrisisSheet]);

  function changeText(unsentText: string): void {
    latestText.current = unsentText;
    setText(unsentText);
    if (isBlank(unsentText)) setIsFlagged(false);
    autosaver.schedule({ ...conversation, unsentText, updatedAt: clock.now().toISOString() });
  }

  async function sendMessage(): Promise<void> {
    const isCrisis = detectCrisisRisk(text);
    setIsFlagged(isCrisis);
    if (isCrisis && !isFlagged) {
      openCrisisSheet();
      // The consent sheet would cover the Crisis sheet, so it waits for the next press of Send.
      if (!aiConsent) return;
    }
    if (!(await sendText(text, isCrisis))) return;
    // Keep whatever was typed while the message was being stored.
    changeText(latestText.current.replace(text, ''));
    await autosaver.flush();
  }

  return {
    text,
    isTooLong,
    canSend: isSendAvailable && !isBlank(text),
    isFlagged,
    hasSaveFailed: saveStatus === 'failed' && !isBlank(text),
    changeText,
    sendMessage,
    retrySave: () => void autosaver.flush(),
  };
}
