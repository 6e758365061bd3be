import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { INPUT_LABEL, openPlayerAt } from './open-player';
import {
  advanceTime,
  applyChange,
  enterText,
  pressButton,
  pressControl,
} from '../../support/interactions';

async function openSpeakingPlayerAt(page, session?) {
  let speakText;
  const { fakes } = await openPlayerAt(page, {
    session,
    settings: { readAloud: true },
    configureFakes: ({ speech }) => (speakText = jest.spyOn(speech, 'speakText')),
  });
  const finishUtterance = () => {
    const [, onDone] = speakText.mock.lastCall;
    return applyChange(onDone);
  };
  return { fakes, deviceLog: fakes.deviceLog, finishUtterance };
}

describe('read-aloud', () => {
  it('is off by default', async () => {
    const { fakes } = await openPlayerAt('text');

    expect(fakes.deviceLog.spokenTexts).toEqual([]);
  });

  it('reads the current step when it is turned on', async () => {
    const { fakes } = await openPlayerAt('timer');

    await pressControl('switch', 'Read aloud');

    expect(fakes.deviceLog.spokenTexts).toEqual([
      'Drop the count. Let your breath choose its own pace, and watch what it does.',
    ]);
  });

  it('reads the options of a choice', async () => {
    const { deviceLog } = await openSpeakingPlayerAt('choice');

    expect(deviceLog.spokenTexts).toEqual([expect.stringContaining('Chest. Stomach.')]);
  });

  it('stays silent beneath the Crisis sheet', async () => {
    const { deviceLog } = await openSpeakingPlayerAt('input');
    await enterText(INPUT_LABEL, 'I want to end my life');

    await pressButton('Next');

    expect(deviceLog.isSpeaking).toBe(false);
  });

  it('never speaks what the user wrote', async () => {
    const answers = [{ answerId: 'location', label: 'Where I felt it', text: 'PRIVATE quote' }];
    const { deviceLog } = await openSpeakingPlayerAt('input', { answers });

    await enterText(INPUT_LABEL, 'PRIVATE answer');
    await pressButton('Next');
    await enterText('Note', 'PRIVATE note');
    await pressButton('Finish');

    expect(deviceLog.spokenTexts).toHaveLength(2);
    expect(deviceLog.spokenTexts.join()).not.toContain('PRIVATE');
  });

  it('does not interrupt the instruction with a breathing cue', async () => {
    const { deviceLog } = await openSpeakingPlayerAt('breathing');

    await advanceTime(4000);

    expect(deviceLog.spokenTexts).toEqual([expect.stringContaining('Round the square')]);
  });

  it('speaks each breathing phase that begins after the instruction', async () => {
    const { deviceLog, finishUtterance } = await openSpeakingPlayerAt('breathing');
    await finishUtterance();

    await advanceTime(4000);
    await advanceTime(4000);

    expect(deviceLog.spokenTexts.slice(1)).toEqual(['Hold', 'Breathe out']);
  });

  it('says when a timer ends', async () => {
    const { deviceLog } = await openSpeakingPlayerAt('timer');

    await advanceTime(20_000);

    expect(deviceLog.spokenTexts.at(-1)).toBe('That’s the end of this step.');
  });

  it('moves on after saying that a timer has ended', async () => {
    const { finishUtterance } = await openSpeakingPlayerAt('timer');
    await advanceTime(20_000);

    await finishUtterance();

    expect(screen.getByText('Look again')).toBeOnTheScreen();
  });

  it.each([
    ['Exit', () => pressButton('Exit')],
    ['Pause', () => pressButton('Pause')],
    ['turning it off', () => pressControl('switch', 'Read aloud')],
    ['opening Panic help', () => applyChange(() => router.navigate('/panic'))],
    ['leaving the app', (fakes) => applyChange(() => fakes.appStatus.setValue('background'))],
  ])('stops on %s', async (_trigger, runTrigger) => {
    const { fakes, deviceLog } = await openSpeakingPlayerAt('timer');
    expect(deviceLog.isSpeaking).toBe(true);

    await runTrigger(fakes);

    expect(deviceLog.isSpeaking).toBe(false);
  });
});
