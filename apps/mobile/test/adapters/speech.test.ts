import { speak, stop } from 'expo-speech';

import { createSpeech } from '../../src/adapters/speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

function startSpeaking() {
  jest.clearAllMocks();
  const speech = createSpeech();
  const onDone = jest.fn();
  speech.speakText('Breathe in', onDone);
  return { speech, onDone, nativeCallbacks: speak.mock.lastCall[1] };
}

describe('speech', () => {
  it('stops the current utterance before it starts another', () => {
    startSpeaking();

    expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
  });

  it.each(['onDone', 'onError'])('reports the end of an utterance on %s', (callbackName) => {
    const { onDone, nativeCallbacks } = startSpeaking();

    nativeCallbacks[callbackName]();

    expect(onDone).toHaveBeenCalledTimes(1);
  });

  it('ignores the end of an utterance that was stopped', () => {
    const { speech, onDone, nativeCallbacks } = startSpeaking();
    speech.stopSpeaking();

    nativeCallbacks.onDone();

    expect(onDone).not.toHaveBeenCalled();
  });
});
