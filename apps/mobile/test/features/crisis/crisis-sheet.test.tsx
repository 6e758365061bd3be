import { buildCrisisContact, buildSafetyPlan } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { applyChange, enterText, pressButton, pressControl } from '../../support/interactions';
import { renderApp, type RenderAppOptions } from '../../support/render-app';
import { relockApp, renderUnlockedApp, unlockApp } from '../lock/render-with-lock';

const records = {
  crisisContacts: [buildCrisisContact({ name: 'Maya', phoneNumber: '07700 900123' })],
  safetyPlans: [buildSafetyPlan({ copingStrategies: 'Walk along the canal' })],
};

async function openCrisisSheet(options: RenderAppOptions = {}) {
  const app = await renderApp({ url: '/panic', ...options });
  await pressButton('Crisis resources');
  return app;
}

function rejectLinks(fakes) {
  fakes.links.openUrl = () => Promise.reject(new Error('No app handles the URL'));
}

function openLockedCrisisSheet(showSafetyPlanWhenLocked: boolean, options: RenderAppOptions = {}) {
  return openCrisisSheet({
    settings: { appLock: true, showSafetyPlanWhenLocked },
    configureFakes: (fakes) => (fakes.authenticator.result = 'failed'),
    ...options,
  });
}

describe('Crisis sheet', () => {
  it.each([
    ['button', /^Call Maya/, 'tel:07700900123'],
    ['button', /^Text Maya/, 'sms:07700900123'],
    ['link', /^Find a crisis line/, 'https://findahelpline.com'],
  ])('opens the URL of the %s %s in one tap', async (role, name, expectedUrl) => {
    const { fakes } = await openCrisisSheet({ records });

    await pressControl(role, name);

    expect(fakes.deviceLog.openedUrls).toEqual([expectedUrl]);
  });

  it('gives the number when a call does not start', async () => {
    await openCrisisSheet({ records, configureFakes: rejectLinks });

    await pressButton(/^Call Maya/);

    expect(screen.getByText('You can call 07700 900123 from any phone.')).toBeOnTheScreen();
  });

  it('gives the address when the helpline link does not open', async () => {
    await openCrisisSheet({ configureFakes: rejectLinks });

    await pressControl('link', /^Find a crisis line/);

    expect(screen.getByText(/Type findahelpline.com/)).toBeOnTheScreen();
  });

  it('says how to get help with no contact and no connection', async () => {
    await openCrisisSheet({ configureFakes: (fakes) => fakes.isOnline.setValue(false) });

    expect(screen.getByText('Make an emergency call')).toBeOnTheScreen();
    expect(screen.getByText('Go to someone nearby')).toBeOnTheScreen();
  });

  it.each(['hang', 'fail'] as const)(
    'gives guidance when opening has the fault "%s"',
    async (fault) => {
      await openCrisisSheet({
        configureFakes: (fakes) => (fakes.databaseFile.faults.open = fault),
      });

      expect(screen.getByText('Make an emergency call')).toBeOnTheScreen();
    },
  );

  it('loads the contacts again after a failed read', async () => {
    const { fakes } = await renderApp({ url: '/panic', records });
    fakes.databaseFile.faults.read = 'fail';
    await pressButton('Crisis resources');
    fakes.databaseFile.faults.read = undefined;

    await pressButton('Try again');

    expect(screen.getByText('Call Maya')).toBeOnTheScreen();
  });

  it('offers to call a contact as soon as it is added', async () => {
    await openCrisisSheet();

    await pressButton('Add someone to call');
    await enterText('Name', 'Sam');
    await enterText('Phone number', '07700 900456');
    await pressButton('Save contact');

    expect(screen.getByRole('button', { name: /^Call Sam/ })).toBeOnTheScreen();
  });

  it('shows the safety plan over Panic help', async () => {
    await openCrisisSheet({ records });

    await pressButton('Open my safety plan');

    expect(screen.getByText('Walk along the canal')).toBeOnTheScreen();
  });

  it('shows general steps when no plan is written', async () => {
    await openCrisisSheet();

    await pressButton('Open my safety plan');

    expect(screen.getByText('Tell one person')).toBeOnTheScreen();
  });

  it('returns from the plan to the contacts on Android Back', async () => {
    const { fakes } = await openCrisisSheet({ records });
    await pressButton('Open my safety plan');

    await applyChange(fakes.backButton.emitPress);

    expect(screen.getByText('Call Maya')).toBeOnTheScreen();
  });

  it('returns to the pacer on Breathe with me', async () => {
    await renderApp({ url: '/panic' });
    await pressButton('Next: grounding');
    await pressButton('Crisis resources');

    await pressButton('Breathe with me');

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });
});

describe('Crisis sheet on a regular phone', () => {
  afterEach(() => jest.mocked(Dimensions.get).mockRestore());

  it.each([
    [1, /^If you might hurt yourself/],
    [2, /^Call Maya/],
  ])('at font scale %i starts with %s', async (fontScale, expectedText) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

    await openCrisisSheet({ records });

    const [firstText] = screen.getAllByText(/^If you might hurt yourself|^Call Maya/);
    expect(firstText).toHaveTextContent(expectedText);
  });
});

describe('Crisis sheet outside Panic help', () => {
  it('opens Panic help on Breathe with me', async () => {
    const app = await openCrisisSheet({ url: '/settings' });

    await pressButton('Breathe with me');

    expect(app.getPathname()).toBe('/panic');
  });

  it('leads from the plan to the screen that edits it', async () => {
    const app = await openCrisisSheet({ url: '/settings', records });

    await pressButton('Open my safety plan');
    await pressButton('Edit my plan');

    expect(app.getPathname()).toBe('/safety-plan');
  });
});

describe('Crisis sheet while the app is locked', () => {
  it('hides a plan that was open over Panic help when the app locked', async () => {
    const { fakes } = await renderUnlockedApp({ records });
    for (const name of [/^Panic help/, 'Crisis resources', 'Open my safety plan'])
      await pressButton(name);

    await relockApp(fakes);

    expect(screen.queryByText('Walk along the canal')).not.toBeOnTheScreen();
  });

  it('keeps a half-typed contact until the app is unlocked', async () => {
    const { fakes } = await renderUnlockedApp({ url: '/settings' });
    await pressButton('Crisis resources');
    await pressButton('Add someone to call');
    await enterText('Name', 'Sam');

    await relockApp(fakes);
    await unlockApp(fakes);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  it('hides the contacts and the plan by default', async () => {
    await openLockedCrisisSheet(false, { records });

    expect(screen.queryByRole('button', { name: /Maya|safety plan/ })).not.toBeOnTheScreen();
  });

  it('offers to call a contact after unlocking within Panic help', async () => {
    const { fakes } = await openLockedCrisisSheet(false, { records });
    fakes.authenticator.result = 'success';

    await pressButton('Unlock contacts and plan');

    expect(screen.getByRole('button', { name: /^Call Maya/ })).toBeOnTheScreen();
  });

  it('keeps the contacts hidden after a failed unlock', async () => {
    await openLockedCrisisSheet(false, { records });

    await pressButton('Unlock contacts and plan');

    expect(screen.queryByText(/Maya/)).not.toBeOnTheScreen();
  });

  it('shows the contacts and the plan if the user chose that', async () => {
    await openLockedCrisisSheet(true, { records });

    expect(screen.getAllByRole('button', { name: /Call Maya|safety plan/ })).toHaveLength(2);
  });

  it('does not offer to add a contact', async () => {
    await openLockedCrisisSheet(true);

    expect(screen.queryByText('Add someone to call')).not.toBeOnTheScreen();
  });
});
