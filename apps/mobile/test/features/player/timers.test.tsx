import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openPlayerAt } from './open-player';
import { advanceTime, applyChange, pressButton } from '../../support/interactions';

describe('timer step', () => {
  it('counts down from arrival', async () => {
    await openPlayerAt('timer');

    await advanceTime(3000);

    expect(screen.getByText('0:17')).toBeOnTheScreen();
  });

  it('counts time in the background, where timers do not fire', async () => {
    const { fakes } = await openPlayerAt('timer');
    await applyChange(() => fakes.appStatus.setValue('background'));
    fakes.clock.setTime(Date.now() + 12_000);

    await applyChange(() => fakes.appStatus.setValue('active'));

    expect(screen.getByText('0:08')).toBeOnTheScreen();
  });

  it('does not count the time between Pause and Resume', async () => {
    await openPlayerAt('timer');
    await pressButton('Pause');
    await advanceTime(60_000);

    await pressButton('Resume');
    await advanceTime(2000);

    expect(screen.getByText('0:18')).toBeOnTheScreen();
  });

  it('pauses beneath Panic help', async () => {
    await openPlayerAt('timer');
    await applyChange(() => router.navigate('/panic'));
    await advanceTime(5000);

    await applyChange(() => router.back());

    expect(screen.getByRole('timer')).toHaveTextContent('0:20Paused');
  });

  it('keeps the screen awake while it runs', async () => {
    const { fakes } = await openPlayerAt('timer');

    expect(fakes.deviceLog.keepAwakeCount).toBe(1);
  });

  it('lets the screen sleep after its end', async () => {
    const { fakes } = await openPlayerAt('timer');

    await advanceTime(20_000);

    expect(fakes.deviceLog.keepAwakeCount).toBe(0);
  });

  it('signals its end once by touch', async () => {
    const { fakes } = await openPlayerAt('timer');

    await advanceTime(20_000);
    await advanceTime(20_000);

    expect(fakes.deviceLog.hapticCues).toEqual(['success']);
  });

  it('announces its end', async () => {
    const { fakes } = await openPlayerAt('timer');

    await advanceTime(20_000);

    expect(fakes.deviceLog.announcements).toContain('That’s the end of this step.');
  });

  it('waits at its end while read-aloud is off', async () => {
    await openPlayerAt('timer');

    await advanceTime(60_000);

    expect(screen.getByText('Ready when you are')).toBeOnTheScreen();
  });

  it('starts at its full time after another timed step', async () => {
    await openPlayerAt('breathing');
    await advanceTime(5000);

    await pressButton('Next');

    expect(screen.getByText('0:20')).toBeOnTheScreen();
  });
});

describe('breathing step', () => {
  it('follows the four phases of its pattern', async () => {
    const { fakes } = await openPlayerAt('breathing');

    for (let phaseIndex = 0; phaseIndex < 4; phaseIndex += 1) await advanceTime(4000);

    expect(fakes.deviceLog.hapticCues).toEqual(['inhale', 'hold', 'exhale', 'hold', 'inhale']);
  });
});
