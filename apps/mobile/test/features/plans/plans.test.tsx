import { buildMiniPlan } from '@cbt/core/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { tables } from '../../../src/storage/tables';
import { advanceTime, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { deleteConversation, renderConversation, waitForReply } from '../chat/chat-helpers';

async function requestPlan() {
  const app = await renderConversation();
  await pressButton('Make a mini-plan');
  await waitForReply();
  return app;
}

function renderPlan() {
  const plan = buildMiniPlan();
  return renderApp({ url: `/plan/${plan.id}`, records: { miniPlans: [plan] } });
}

describe('a plan from chat (acceptance check 12)', () => {
  it('keeps a ticked step after a restart', async () => {
    const app = await requestPlan();
    await pressButton('Save plan');
    await pressButton('Open plan');
    await pressControl('checkbox', 'Write your first two sentences');

    await app.restartApp('/plans');
    await pressButton(/^Ready enough for tomorrow/);

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(
      'Write your first two sentences',
    );
  });

  it('is saved once for two presses', async () => {
    const app = await requestPlan();
    const saveButton = screen.getByRole('button', { name: 'Save plan' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(await app.readRecords(tables.miniPlans)).toHaveLength(1);
  });

  it('outlives its conversation', async () => {
    const app = await requestPlan();
    await pressButton('Save plan');
    await pressButton('Back');

    await deleteConversation();

    expect(await app.readRecords(tables.miniPlans)).toHaveLength(1);
  });
});

describe('a saved plan', () => {
  it('shows its next step on Home', async () => {
    await renderApp({ records: { miniPlans: [buildMiniPlan()] } });

    expect(screen.getByText('Next: Breathe for three minutes')).toBeOnTheScreen();
  });

  it('marks the moment at which its last step is ticked', async () => {
    const app = await renderPlan();

    await pressControl('checkbox', 'Breathe for three minutes');
    await pressControl('checkbox', 'Write your first two sentences');

    expect(screen.getByText('Every step done')).toBeOnTheScreen();
    expect(app.fakes.deviceLog.hapticCues).toEqual(['selection', 'selection', 'success']);
  });

  it('unticks a step at a second press', async () => {
    await renderPlan();

    await pressControl('checkbox', 'Breathe for three minutes');
    await pressControl('checkbox', 'Breathe for three minutes');

    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  it('says when a tick could not be saved', async () => {
    const app = await renderPlan();
    app.fakes.databaseFile.faults.write = 'fail';

    await pressControl('checkbox', 'Breathe for three minutes');

    expect(screen.getByText(/^That change wasn’t saved/)).toBeOnTheScreen();
  });

  it('opens a linked exercise in the player', async () => {
    const app = await renderPlan();

    await pressButton(/^Box breathing/);

    expect(app.getPathname()).toBe('/exercise/anx-box-breath/play');
  });

  it('is deleted after confirmation', async () => {
    const app = await renderPlan();

    await pressButton('Delete plan');
    await pressButton('Delete');

    expect(await app.readRecords(tables.miniPlans)).toEqual([]);
  });
});
