import { MAX_SESSION_TEXT_LENGTH } from '@cbt/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { INPUT_LABEL, openPlayerAt, PLAYER_URL } from './open-player';
import {
  advanceTime,
  applyChange,
  enterText,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const answers = [{ answerId: 'location', label: 'Where I felt it', text: 'Chest' }];

describe('moving through the player', () => {
  it('keeps a choice after Next and Back', async () => {
    await openPlayerAt('choice');
    await pressControl('radio', 'Stomach');
    await pressButton('Next');

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Stomach' })).toBeChecked();
  });

  it('steps back on Android Back', async () => {
    const { fakes } = await openPlayerAt('choice');

    await applyChange(fakes.backButton.emitPress);

    expect(screen.getByRole('progressbar', { name: 'Step 1 of 6' })).toBeOnTheScreen();
  });

  it('exits on Android Back from the introduction', async () => {
    const app = await renderApp({ url: PLAYER_URL });

    await applyChange(app.fakes.backButton.emitPress);

    expect(app.getPathname()).toBe('/');
  });

  it('offers Panic help on the introduction', async () => {
    const app = await renderApp({ url: PLAYER_URL });

    await pressButton('Panic help');

    expect(app.getPathname()).toBe('/panic');
  });

  it('goes back once on a double tap of Exit', async () => {
    const app = await renderApp({ url: '/exercise/anx-box-breath' });
    await pressButton('Start');
    const exitButton = screen.getByRole('button', { name: 'Exit' });

    fireEvent.press(exitButton);
    fireEvent.press(exitButton);
    await advanceTime(0);

    expect(app.getPathname()).toBe('/exercise/anx-box-breath');
  });

  it('moves the screen reader to the title of a new page', async () => {
    const { fakes } = await openPlayerAt('text');
    await advanceTime(1000);

    await pressButton('Next');
    await advanceTime(1000);

    expect(fakes.deviceLog.focusMoveCount).toBe(2);
  });

  it('shows no quote for a skipped answer', async () => {
    await openPlayerAt('input');

    expect(screen.queryByText('Where I felt it')).toBeNull();
  });

  it('steps back to the last step from a stepIndex beyond the exercise', async () => {
    await openPlayerAt('summary', { session: { stepIndex: 40 } });

    await pressButton('Back');

    expect(screen.getByText('Look again')).toBeOnTheScreen();
  });
});

describe('summary page', () => {
  it('shows the answers', async () => {
    await openPlayerAt('summary', { session: { answers } });

    expect(screen.getByText('Chest')).toBeOnTheScreen();
  });

  it('has its own wording when there are no answers', async () => {
    await openPlayerAt('summary');

    expect(screen.getByText(/^Take a moment/)).toBeOnTheScreen();
  });
});

describe.each([
  ['input', INPUT_LABEL, 'Next'],
  ['summary', 'Note', 'Finish'],
] as const)('text on the %s page', (page, label, submitLabel) => {
  const longText = 'a'.repeat(MAX_SESSION_TEXT_LENGTH + 1);

  it(`refuses ${submitLabel} over the limit`, async () => {
    await openPlayerAt(page);

    await enterText(label, longText);

    expect(screen.getByText('4,001 / 4,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: submitLabel })).toBeDisabled();
  });

  it('is kept whole over the limit', async () => {
    const app = await openPlayerAt(page);
    await enterText(label, longText);
    await pressButton('Exit');

    await app.restartApp(PLAYER_URL);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(longText);
  });
});
