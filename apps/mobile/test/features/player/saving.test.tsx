import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { INPUT_LABEL, openPlayerAt, PLAYER_URL, stepIndexes } from './open-player';
import { AUTOSAVE_DELAY_MS, AUTOSAVE_RETRY_MS } from '../../../src/storage/autosaver';
import { tables } from '../../../src/storage/tables';
import {
  advanceTime,
  applyChange,
  enterText,
  pressButton,
  setSlider,
} from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const ANSWER = 'More room in my chest';
const COMPLETION_TITLE = 'You made time for this';

describe('saving a session', () => {
  it('stores both moods and the note', async () => {
    const app = await renderApp({ url: PLAYER_URL });
    await setSlider('How’s your mood?', 3);
    await pressButton('Begin');
    for (let index = 0; index < stepIndexes.summary; index += 1) await pressButton('Next');
    await setSlider('How’s your mood now?', 7);
    await enterText('Note', 'Helped on the bus');

    await pressButton('Finish');

    expect(await app.readRecords(tables.sessions)).toMatchObject([
      { moodBefore: 3, moodAfter: 7, note: 'Helped on the bus' },
    ]);
  });

  it('stores nothing for a visit to the introduction', async () => {
    const app = await renderApp({ url: PLAYER_URL });

    await pressButton('Exit');

    expect(await app.readRecords(tables.sessions)).toEqual([]);
  });

  it('leaves the session unfinished on Exit from the summary', async () => {
    const app = await openPlayerAt('input');
    await pressButton('Next');

    await pressButton('Exit');

    const [session] = await app.readRecords(tables.sessions);
    expect(session).not.toHaveProperty('finishedAt');
  });

  it('dates a resumed session by the day on which it finishes', async () => {
    const app = await openPlayerAt('summary', { now: new Date(2027, 0, 10, 8) });

    await pressButton('Finish');

    expect(await app.readRecords(tables.sessions)).toMatchObject([{ localDate: '2027-01-10' }]);
  });
});

describe('resuming a session', () => {
  it('restores the step and the answer after a kill', async () => {
    const app = await openPlayerAt('timer');
    await pressButton('Next');
    await enterText(INPUT_LABEL, ANSWER);
    await advanceTime(AUTOSAVE_DELAY_MS);

    await app.restartApp(PLAYER_URL);

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(ANSWER);
  });

  it('restores text that was typed just before a kill in the background', async () => {
    const app = await openPlayerAt('input');
    await enterText(INPUT_LABEL, ANSWER);
    await applyChange(() => app.fakes.appStatus.setValue('background'));

    await app.restartApp(PLAYER_URL);

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(ANSWER);
  });

  it('restores the step and the answer after a remount', async () => {
    await openPlayerAt('input');
    await enterText(INPUT_LABEL, ANSWER);

    await applyChange(() => router.replace(PLAYER_URL));

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(ANSWER);
  });

  it('empties the session on Start again', async () => {
    const app = await openPlayerAt('input');
    await enterText(INPUT_LABEL, ANSWER);

    await pressButton('Start again');
    await pressButton('Remove and start again');

    expect(await app.readRecords(tables.sessions)).toMatchObject([{ stepIndex: 0, answers: [] }]);
  });

  it('keeps the answers when Start again is cancelled', async () => {
    await openPlayerAt('input');
    await enterText(INPUT_LABEL, ANSWER);
    await pressButton('Start again');

    await pressButton('Keep my answers');

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(ANSWER);
  });

  it('does not pair a mood from an earlier day with the finished session', async () => {
    const now = new Date(2027, 0, 22, 8);
    const app = await openPlayerAt('summary', { now, session: { moodBefore: 2 } });

    await pressButton('Finish');

    const [session] = await app.readRecords(tables.sessions);
    expect(session).not.toHaveProperty('moodBefore');
  });

  it('starts no new session when the unfinished one cannot be read', async () => {
    const { fakes } = await renderApp({ url: '/exercise/anx-box-breath' });
    fakes.databaseFile.faults.read = 'fail';

    await pressButton('Start');

    expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function openFailingPlayerAt(page) {
    const app = await openPlayerAt(page);
    app.fakes.databaseFile.faults.write = 'fail';
    return { ...app, clearFault: () => (app.fakes.databaseFile.faults.write = undefined) };
  }

  it('is shown beside the text', async () => {
    await openFailingPlayerAt('input');

    await enterText(INPUT_LABEL, ANSWER);
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(ANSWER);
  });

  it('makes Exit ask first', async () => {
    await openFailingPlayerAt('input');
    await enterText(INPUT_LABEL, ANSWER);

    await pressButton('Exit');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('does not stop the user from leaving', async () => {
    const app = await openFailingPlayerAt('input');
    await enterText(INPUT_LABEL, ANSWER);
    await pressButton('Exit');

    await pressButton('Leave anyway');

    expect(app.getPathname()).toBe('/');
  });

  it('holds back the completion page', async () => {
    await openFailingPlayerAt('summary');

    await pressButton('Finish');

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    expect(screen.queryByText(COMPLETION_TITLE)).toBeNull();
  });

  it('completes Finish once a retry succeeds', async () => {
    const app = await openFailingPlayerAt('summary');
    await pressButton('Finish');
    app.clearFault();

    await pressButton('Try again');

    expect(screen.getByText(COMPLETION_TITLE)).toBeOnTheScreen();
  });

  it('does not finish by a retry while the note is being edited', async () => {
    const app = await openFailingPlayerAt('summary');
    await pressButton('Finish');
    await enterText('Note', 'One more th');
    app.clearFault();

    await advanceTime(AUTOSAVE_RETRY_MS);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('One more th');
  });
});
