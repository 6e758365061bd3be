import { exerciseCatalogue } from '@cbt/core';
import { buildEntitlement } from '@cbt/core/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { tables } from '../../../src/storage/tables';
import { advanceTime, enterText } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

function buildAnswer({ answerId, label, options }) {
  return { answerId, label, text: options?.at(-1) ?? `My answer to ${answerId}` };
}

// This file presses about 500 controls, and queries by role are slow on the whole app's tree.
async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await advanceTime(0);
}

async function playStep(step, answers, clock) {
  expect(screen.getByText(step.body)).toBeOnTheScreen();
  const quotedAnswer = answers.find(({ answerId }) => answerId === step.quotedAnswerId);
  if (quotedAnswer) expect(screen.getAllByText(quotedAnswer.text)[0]).toBeOnTheScreen();

  if (step.kind === 'input') await enterText(step.label, buildAnswer(step).text);
  if (step.kind === 'choice') await pressText(buildAnswer(step).text);
  if (step.seconds) {
    clock.setTime(clock.now().getTime() + step.seconds * 1000);
    await advanceTime(1000);
    expect(screen.getByText('Ready when you are')).toBeOnTheScreen();
  }
  await pressText('Next');
}

describe('every exercise', () => {
  // The calls that React Native's mocks record would keep every rendered app in memory.
  afterEach(() => jest.clearAllMocks());

  it.each(exerciseCatalogue)('plays $id to its saved session', async ({ id, steps }) => {
    const answers = steps.filter((step) => step.answerId).map(buildAnswer);
    const app = await renderApp({
      url: `/exercise/${id}/play`,
      records: { entitlements: [buildEntitlement()] },
    });

    await pressText('Begin');
    for (const step of steps) await playStep(step, answers, app.fakes.clock);
    await pressText('Finish');

    expect(await app.readRecords(tables.sessions)).toMatchObject([
      { exerciseId: id, finishedAt: expect.any(String), answers },
    ]);
  });
});
