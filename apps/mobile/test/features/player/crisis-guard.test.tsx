import { screen } from '@testing-library/react-native';

import { INPUT_LABEL, openPlayerAt } from './open-player';
import { enterText, pressButton } from '../../support/interactions';

const CRISIS_TEXT = 'I want to kill myself';
const CRISIS_SHEET_TITLE = 'You don’t have to face this alone';
const answers = [{ answerId: 'location', label: 'Where I felt it', text: 'Chest' }];

describe('crisis guard during an exercise', () => {
  it.each([
    ['Next', 'input', INPUT_LABEL],
    ['Exit', 'input', INPUT_LABEL],
    ['Exit', 'summary', 'Note'],
  ])('opens the Crisis sheet on %s from the %s page', async (buttonName, page, label) => {
    await openPlayerAt(page);
    await enterText(label, CRISIS_TEXT);

    await pressButton(buttonName);

    expect(screen.getByText(CRISIS_SHEET_TITLE)).toBeOnTheScreen();
  });

  it('still offers help on the next page after the sheet closes', async () => {
    await openPlayerAt('input');
    await enterText(INPUT_LABEL, CRISIS_TEXT);
    await pressButton('Next');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Get help from a person now' })).toBeOnTheScreen();
  });
});

describe('crisis guard on Finish', () => {
  it.each([
    ['an answer', { answers: [{ ...answers[0], text: CRISIS_TEXT }] }],
    ['the note', { note: CRISIS_TEXT }],
  ])('opens the Crisis sheet for %s', async (_source, session) => {
    await openPlayerAt('summary', { session });

    await pressButton('Finish');

    expect(screen.getByText(CRISIS_SHEET_TITLE)).toBeOnTheScreen();
  });

  it('still offers help on the completion page after the sheet closes', async () => {
    await openPlayerAt('summary', { session: { note: CRISIS_TEXT } });
    await pressButton('Finish');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Get help from a person now' })).toBeOnTheScreen();
  });

  it('does not reopen the sheet on Done', async () => {
    await openPlayerAt('summary', { session: { note: CRISIS_TEXT } });
    await pressButton('Finish');
    await pressButton('Close');

    await pressButton('Done');

    expect(screen.queryByText(CRISIS_SHEET_TITLE)).toBeNull();
  });

  it('opens no sheet for ordinary text', async () => {
    await openPlayerAt('summary', { session: { answers, note: 'A bit calmer' } });

    await pressButton('Finish');

    expect(screen.queryByText(CRISIS_SHEET_TITLE)).toBeNull();
  });
});
