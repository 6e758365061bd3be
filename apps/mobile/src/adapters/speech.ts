import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '../services/device';

const VOICE_OPTIONS = {
  // Android passes the whole string to Locale(language), so it cannot take a region.
  language: Platform.select({ ios: 'en-GB', android: 'en' }),
  rate: 0.9,
  // Lets iOS manage the audio session, which lowers other audio and handles interruptions.
  useApplicationAudioSession: false,
};

export function createSpeech(): Speech {
  let stopCount = 0;

  function stopSpeaking(): void {
    stopCount += 1;
    void stop();
  }

  return {
    stopSpeaking,
    speakText(text, onDone) {
      stopSpeaking();
      const stopCountAtStart = stopCount;
      function handleEnd(): void {
        if (stopCount === stopCountAtStart) onDone?.();
      }
      speak(text, { ...VOICE_OPTIONS, onDone: handleEnd, onError: handleEnd });
    },
  };
}
