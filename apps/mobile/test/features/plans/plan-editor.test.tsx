import { buildMiniPlan } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS } from '../../../src/storage/autosaver';
import { tables } from '../../../src/storage/tables';
import { advanceTime, applyChange, enterText, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const TITLE_LABEL = 'What is this plan for?';

describe('writing a plan', () => {
  it('opens the finished plan as a checklist', async () => {
    await renderApp({ url: '/plan/new' });
    await enterText(TITLE_LABEL, 'A slower morning');
    await enterText('Step 1', 'Open the curtains');
    await pressButton('Add a step');
    await enterText('Step 2', 'Make tea');

    await pressButton('Done');

    expect(screen.getByRole('header', { name: 'A slower morning' })).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  it('names what is missing', async () => {
    await renderApp({ url: '/plan/new' });

    await pressButton('Done');

    expect(screen.getByText('Give your plan a name.')).toBeOnTheScreen();
    expect(screen.getByText('Write at least one step.')).toBeOnTheScreen();
  });

  it('keeps an unfinished plan through a process kill', async () => {
    const app = await renderApp({ url: '/plan/new' });
    await enterText('Step 1', 'Open the curtains');
    await applyChange(() => app.fakes.appStatus.setValue('background'));

    await app.restartApp('/plans');

    expect(screen.getByRole('button', { name: /^Untitled plan/ })).toHaveTextContent(
      /Open the curtains/,
    );
  });

  it('stores nothing once its text is erased', async () => {
    const app = await renderApp({ url: '/plan/new' });
    await enterText(TITLE_LABEL, 'A slower morning');
    await advanceTime(AUTOSAVE_DELAY_MS);

    await enterText(TITLE_LABEL, '');
    await pressButton('Back');

    expect(await app.readRecords(tables.miniPlans)).toEqual([]);
  });

  it.each(['Done', 'Back'])('offers help for crisis text after "%s"', async (label) => {
    await renderApp({ url: '/plan/new' });
    await enterText(TITLE_LABEL, 'Tonight');
    await enterText('Step 1', 'I want to kill myself');

    await pressButton(label);

    expect(screen.getByText('You don’t have to face this alone')).toBeOnTheScreen();
  });

  it('stays open and says so when the save fails', async () => {
    const app = await renderApp({ url: '/plan/new' });
    await enterText(TITLE_LABEL, 'A slower morning');
    await enterText('Step 1', 'Open the curtains');
    app.fakes.databaseFile.faults.write = 'fail';

    await pressButton('Done');

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Open the curtains');
  });
});

describe('editing a plan', () => {
  const linkedStep = { text: 'Breathe', exerciseId: 'anx-box-breath', done: true };
  const plainStep = { text: 'Make tea', done: false };

  /** Returns the steps that are stored after `editSteps`. */
  async function editPlan(editSteps: () => Promise<void>) {
    const plan = buildMiniPlan({ steps: [linkedStep, plainStep] });
    const app = await renderApp({ url: `/plan/${plan.id}`, records: { miniPlans: [plan] } });
    await pressButton('Edit plan');
    await editSteps();
    await pressButton('Done');
    const [storedPlan] = await app.readRecords(tables.miniPlans);
    return storedPlan.steps;
  }

  it('changes the text of a step and keeps its tick', async () => {
    const steps = await editPlan(() => enterText('Step 1', 'Breathe slowly'));

    expect(steps).toEqual([{ ...linkedStep, text: 'Breathe slowly' }, plainStep]);
  });

  it.each(['Move step 1 down', 'Move step 2 up'])('swaps the steps with "%s"', async (label) => {
    const steps = await editPlan(() => pressButton(label));

    expect(steps).toEqual([plainStep, linkedStep]);
  });

  it('removes a step after confirmation', async () => {
    const steps = await editPlan(async () => {
      await pressButton('Remove step 1');
      await pressButton('Remove');
    });

    expect(steps).toEqual([plainStep]);
  });

  it('links an exercise', async () => {
    const steps = await editPlan(async () => {
      await pressButton('Link an exercise to step 2');
      await enterText('Search exercises', 'BOX');
      await pressButton(/^Box breathing/);
    });

    expect(steps[1]).toEqual({ ...plainStep, exerciseId: 'anx-box-breath' });
  });

  it('removes the link to an exercise', async () => {
    const steps = await editPlan(async () => {
      await pressButton('Box breathing, linked to step 1');
      await pressButton('Remove the link');
    });

    expect(steps[0]).toEqual({ text: 'Breathe', done: true });
  });
});
