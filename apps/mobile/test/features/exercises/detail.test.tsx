import { findExercise } from '@cbt/core';
import { buildSession } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';

import { pressButton, setSwitch } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const exercise = findExercise('anx-box-breath');
const answers = [{ answerId: 'location', label: 'Where I felt it', text: 'Chest' }];
const unfinishedSession = buildSession({ finishedAt: undefined, stepIndex: 4, answers });

function openDetail(sessions = []) {
  return renderApp({ url: `/exercise/${exercise.id}`, records: { sessions } });
}

describe('exercise detail', () => {
  it.each(['description', 'whyItHelps'])('shows the %s', async (field) => {
    await openDetail();

    expect(screen.getByText(exercise[field])).toBeOnTheScreen();
  });

  it('turns read-aloud on for the player', async () => {
    await openDetail();

    await setSwitch('Read steps aloud', true);
    await pressButton('Start');

    expect(screen.getByRole('switch', { name: 'Read aloud' })).toBeChecked();
  });

  it('shows the answers and the note of a past session', async () => {
    await openDetail([buildSession({ answers, note: 'Helped on the bus' })]);

    expect(screen.getByText('Chest')).toBeOnTheScreen();
    expect(screen.getByText('Helped on the bus')).toBeOnTheScreen();
  });

  it('shows the mood change with its pair count', async () => {
    const ratedSessions = [4, 6, 6].map((moodAfter) => buildSession({ moodBefore: 3, moodAfter }));

    await openDetail([...ratedSessions, buildSession()]);

    expect(screen.getByText('Mood +2.3 across 3 rated sessions')).toBeOnTheScreen();
  });

  it('shows a session on returning from finishing it', async () => {
    await openDetail([unfinishedSession]);
    await pressButton('Resume');
    await pressButton('Next');
    await pressButton('Finish');

    await pressButton('Done');

    expect(screen.getByText('Done once')).toBeOnTheScreen();
  });

  it.each(['/exercise/unknown', '/exercise/unknown/play', '/exercise/unknown/history'])(
    'says that the exercise is missing at %s',
    async (url) => {
      await renderApp({ url });

      expect(screen.getByText('This exercise isn’t here')).toBeOnTheScreen();
    },
  );
});
