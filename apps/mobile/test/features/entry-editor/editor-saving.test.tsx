import { buildEntry } from '@cbt/core/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS, AUTOSAVE_RETRY_MS } from '../../../src/storage/autosaver';
import { tables } from '../../../src/storage/tables';
import {
  advanceTime,
  applyChange,
  enterText,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const SITUATION = 'What happened?';

async function startEntry(situation = 'Missed the train.') {
  const app = await renderApp({ url: '/journal' });
  await pressButton('Write first entry');
  await enterText(SITUATION, situation);
  return app;
}

describe('drafts', () => {
  it('says "Draft saved" only after the commit', async () => {
    await startEntry();
    expect(screen.queryByText('Draft saved')).not.toBeOnTheScreen();

    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  });

  it('returns whole after an app switch and a process kill', async () => {
    const text = '\uFFFD Missed the train 🚆\nAgain.';
    const app = await startEntry(text);

    await applyChange(() => app.fakes.appStatus.setValue('background'));
    await app.restartApp('/journal');
    await pressButton(/^Continue draft/);

    expect(screen.getByLabelText(SITUATION).props.value).toBe(text);
  });

  it('is dropped when emptied', async () => {
    const app = await startEntry();
    await advanceTime(AUTOSAVE_DELAY_MS);

    await enterText(SITUATION, ' ');
    await pressButton('Close editor');

    expect(await app.readRecords(tables.entries)).toEqual([]);
  });

  it('stays deleted when an autosave was due', async () => {
    const app = await startEntry();

    await pressButton('Delete entry');
    await pressButton('Delete');
    await advanceTime(AUTOSAVE_RETRY_MS);

    expect(await app.readRecords(tables.entries)).toEqual([]);
  });

  it('starts an empty form after a save', async () => {
    await startEntry();
    await pressControl('checkbox', 'Sad');
    await pressButton('Save');

    await pressButton('New entry');

    expect(screen.getByLabelText(SITUATION)).toHaveDisplayValue('');
  });
});

describe('editing a saved entry', () => {
  const entry = buildEntry({ id: 'entry' });

  async function startEditing() {
    const app = await renderApp({ url: '/entry/entry', records: { entries: [entry] } });
    await pressButton('Edit');
    await enterText(SITUATION, 'Edited');
    await advanceTime(AUTOSAVE_DELAY_MS);
    return app;
  }

  it('leaves the entry unchanged until Save', async () => {
    const app = await startEditing();

    expect(await app.readRecords(tables.entries)).toEqual([entry]);
  });

  it('keeps the edits across a restart', async () => {
    const app = await startEditing();

    await app.restartApp('/entry/entry');
    await pressButton('Continue editing');

    expect(screen.getByLabelText(SITUATION)).toHaveDisplayValue('Edited');
  });

  it('applies the working copy on Save', async () => {
    const app = await startEditing();

    await pressButton('Save');

    expect(await app.readRecords(tables.entries)).toMatchObject([{ situation: 'Edited' }]);
    expect(await app.readRecords(tables.workingCopies)).toEqual([]);
  });

  it('drops the working copy on Discard', async () => {
    const app = await startEditing();

    await pressButton('Close editor');
    await pressButton('Discard edits');

    expect(await app.readRecords(tables.entries)).toEqual([entry]);
    expect(await app.readRecords(tables.workingCopies)).toEqual([]);
  });

  it('goes back once after a double tap on Save', async () => {
    const app = await startEditing();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(app.getPathname()).toBe('/entry/entry');
  });
});

describe('a failed write', () => {
  async function startFailingEntry() {
    const app = await startEntry();
    const { faults } = app.fakes.databaseFile;
    faults.write = 'fail';
    await pressControl('checkbox', 'Sad');
    await advanceTime(AUTOSAVE_DELAY_MS);
    return { ...app, faults };
  }

  it('is shown beside the text', async () => {
    await startFailingEntry();

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    expect(screen.getByLabelText(SITUATION)).toHaveDisplayValue('Missed the train.');
  });

  it('completes a failed Save on "Try again"', async () => {
    const app = await startFailingEntry();
    await pressButton('Save');
    app.faults.write = undefined;

    await pressButton('Try again');

    expect(await app.readRecords(tables.entries)).toMatchObject([{ status: 'saved' }]);
  });

  it('offers the text again after the user leaves', async () => {
    await startFailingEntry();
    await pressButton('Save');

    await pressButton('Close editor');
    await pressButton('Open entry');

    expect(screen.getByLabelText(SITUATION)).toHaveDisplayValue('Missed the train.');
  });

  it('is retried after the user leaves', async () => {
    const app = await startFailingEntry();
    await pressButton('Close editor');

    app.faults.write = undefined;
    await advanceTime(AUTOSAVE_RETRY_MS);

    expect(await app.readRecords(tables.entries)).toMatchObject([
      { situation: 'Missed the train.' },
    ]);
  });

  it('never overwrites newer text when it is retried', async () => {
    const app = await startFailingEntry();
    await pressButton('Close editor');
    await pressButton('Open entry');
    app.faults.write = undefined;

    await enterText(SITUATION, 'Newer text');
    await advanceTime(AUTOSAVE_RETRY_MS);

    expect(await app.readRecords(tables.entries)).toMatchObject([{ situation: 'Newer text' }]);
  });
});

describe('crisis guard in the editor', () => {
  const CRISIS_TEXT = 'I want to kill myself';
  const CRISIS_TITLE = 'You don’t have to face this alone';

  it('offers help on Save without blocking it', async () => {
    const app = await startEntry(CRISIS_TEXT);
    await pressControl('checkbox', 'Sad');

    await pressButton('Save');

    expect(screen.getByText(CRISIS_TITLE)).toBeOnTheScreen();
    expect(await app.readRecords(tables.entries)).toMatchObject([{ status: 'saved' }]);
  });

  it.each(['Save', 'Analyse with AI'])(
    'offers help on %s for an invalid entry',
    async (buttonName) => {
      await startEntry(CRISIS_TEXT);

      await pressButton(buttonName);

      expect(screen.getByText(CRISIS_TITLE)).toBeOnTheScreen();
    },
  );

  it('offers help on leaving without blocking it', async () => {
    const app = await startEntry(CRISIS_TEXT);

    await pressButton('Close editor');

    expect(screen.getByText(CRISIS_TITLE)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/journal');
  });

  it('offers help once for the same text', async () => {
    await startEntry(CRISIS_TEXT);
    await pressButton('Save');
    await pressButton('Close');

    await pressButton('Close editor');

    expect(screen.queryByText(CRISIS_TITLE)).not.toBeOnTheScreen();
  });
});
