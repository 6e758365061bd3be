import { buildCrisisContact, buildSafetyPlan } from '@cbt/core/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS } from '../../../src/storage/autosaver';
import { tables } from '../../../src/storage/tables';
import {
  advanceTime,
  applyChange,
  enterText,
  pressButton,
  setSwitch,
} from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const WARNING_SIGNS_LABEL = 'How can you tell a hard time is starting?';

async function fillNewContact(name: string, phoneNumber: string) {
  const app = await renderApp({ url: '/safety-plan' });
  await pressButton(/^Add someone to call/);
  await enterText('Name', name);
  await enterText('Phone number', phoneNumber);
  return app;
}

async function openSavedContact() {
  const records = { crisisContacts: [buildCrisisContact({ name: 'Maya' })] };
  const app = await renderApp({ url: '/safety-plan', records });
  await pressButton(/^Maya/);
  return app;
}

describe('crisis contacts', () => {
  it('saves one contact on a double tap', async () => {
    const app = await fillNewContact(' Sam ', '(202) 555-0142');
    const saveButton = screen.getByRole('button', { name: 'Save contact' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(await app.readRecords(tables.crisisContacts)).toMatchObject([
      { name: 'Sam', phoneNumber: '(202) 555-0142' },
    ]);
  });

  it('refuses a number that cannot be dialled, and says why', async () => {
    const app = await fillNewContact('Sam', 'ask mum');

    await pressButton('Save contact');

    expect(screen.getByText(/has letters in it/)).toBeOnTheScreen();
    expect(await app.readRecords(tables.crisisContacts)).toEqual([]);
  });

  it('keeps the form open when the save fails', async () => {
    const { fakes } = await fillNewContact('Sam', '07700 900456');
    fakes.databaseFile.faults.write = 'fail';

    await pressButton('Save contact');

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  it('asks before discarding typed details', async () => {
    await fillNewContact('Sam', '');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  it('edits a contact', async () => {
    const app = await openSavedContact();

    await enterText('Phone number', '07700 900999');
    await pressButton('Save contact');

    expect(await app.readRecords(tables.crisisContacts)).toMatchObject([
      { name: 'Maya', phoneNumber: '07700 900999' },
    ]);
  });

  it('deletes a contact after confirmation', async () => {
    const app = await openSavedContact();

    await pressButton('Delete contact');
    await pressButton('Delete');

    expect(await app.readRecords(tables.crisisContacts)).toEqual([]);
  });
});

describe('safety plan', () => {
  it('keeps text typed just before the process is killed in the background', async () => {
    const app = await renderApp({ url: '/safety-plan/edit' });
    await enterText(WARNING_SIGNS_LABEL, 'I cancel plans');

    await applyChange(() => app.fakes.appStatus.setValue('background'));
    await app.restartApp('/safety-plan');

    expect(screen.getByText('I cancel plans')).toBeOnTheScreen();
  });

  it('saves each edited part and leaves the others unchanged', async () => {
    const records = { safetyPlans: [buildSafetyPlan({ professionals: 'Dr Okafor' })] };
    const app = await renderApp({ url: '/safety-plan/edit', records });

    await enterText(WARNING_SIGNS_LABEL, 'I cancel plans');
    await pressButton('Next');
    await enterText(/on your own/, 'Baking');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(await app.readRecords(tables.safetyPlans)).toMatchObject([
      { warningSigns: 'I cancel plans', copingStrategies: 'Baking', professionals: 'Dr Okafor' },
    ]);
  });

  it('adds a suggestion below the user’s own words', async () => {
    await renderApp({ url: '/safety-plan/edit' });
    await enterText(WARNING_SIGNS_LABEL, 'I cancel plans');

    await pressButton('I barely sleep');

    const { value } = screen.getByLabelText(WARNING_SIGNS_LABEL).props;
    expect(value).toBe('I cancel plans\nI barely sleep');
  });

  it('shows an edit in the overview after Done', async () => {
    await renderApp({ url: '/safety-plan' });
    await pressButton(/^Reasons to keep going/);
    await enterText(/What matters to you/, 'My niece');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: /My niece/ })).toBeOnTheScreen();
  });

  it('keeps the text on screen when an autosave fails', async () => {
    const { fakes } = await renderApp({ url: '/safety-plan/edit' });
    fakes.databaseFile.faults.write = 'fail';

    await enterText(WARNING_SIGNS_LABEL, 'I cancel plans');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    expect(screen.getByLabelText(WARNING_SIGNS_LABEL)).toHaveDisplayValue('I cancel plans');
  });

  it('asks before closing the editor with text that could not be saved', async () => {
    const { fakes } = await renderApp({ url: '/safety-plan/edit' });
    fakes.databaseFile.faults.write = 'fail';
    await enterText(WARNING_SIGNS_LABEL, 'I cancel plans');

    await pressButton('Close');

    expect(screen.getByText('Leave before this is saved?')).toBeOnTheScreen();
  });

  it('saves the choice to show it while locked', async () => {
    const app = await renderApp({ url: '/safety-plan' });

    await setSwitch('Show while locked', true);

    expect(await app.readRecords(tables.settings)).toMatchObject([
      { showSafetyPlanWhenLocked: true },
    ]);
  });
});
