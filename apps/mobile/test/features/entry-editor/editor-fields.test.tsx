import { buildEntry } from '@cbt/core/test/builders';
import { screen } from '@testing-library/react-native';

import { AUTOSAVE_DELAY_MS } from '../../../src/storage/autosaver';
import { tables } from '../../../src/storage/tables';
import {
  advanceTime,
  applyChange,
  enterText,
  pressButton,
  pressControl,
  setSlider,
} from '../../support/interactions';
import { renderApp } from '../../support/render-app';

function renderEditor(overrides = {}) {
  const draft = buildEntry({ id: 'entry', status: 'draft', ...overrides });
  return renderApp({ url: '/entry/entry/edit', records: { entries: [draft] } });
}

describe('editor fields', () => {
  it.each([
    ['Notice', 'What did your body do?', 'bodySensations'],
    ['Examine', 'What supports the thought?', 'evidenceFor'],
    ['Examine', 'What doesn’t fit it?', 'evidenceAgainst'],
    ['Reframe', 'How else could you see it?', 'newPerspective'],
  ])('saves the answer in %s to "%s" as %s', async (partName, question, field) => {
    const app = await renderEditor();
    await pressControl('tab', partName);

    await enterText(question, 'An answer');
    await pressButton('Save');

    expect(await app.readRecords(tables.entries)).toMatchObject([
      { [field]: 'An answer', status: 'saved' },
    ]);
  });

  it('saves an emotion from a family', async () => {
    const app = await renderEditor({ emotions: [] });
    await pressButton('More');

    await pressControl('checkbox', 'Lonely');
    await pressButton('Done');
    await pressButton('Save');

    expect(await app.readRecords(tables.entries)).toMatchObject([
      { emotions: [{ name: 'lonely' }] },
    ]);
  });

  it('saves the user’s own emotion', async () => {
    const app = await renderEditor({ emotions: [] });
    await pressButton('More');

    await enterText('Add your own emotion', ' Homesick ');
    await pressButton('Done');
    await pressButton('Save');

    expect(await app.readRecords(tables.entries)).toMatchObject([
      { emotions: [{ name: 'homesick' }] },
    ]);
  });

  it('saves a thinking pattern', async () => {
    const app = await renderEditor();
    await pressButton('Next');
    await pressButton('Choose patterns');

    await pressControl('checkbox', /^Labelling/);
    await pressButton('Done');
    await pressButton('Save');

    expect(await app.readRecords(tables.entries)).toMatchObject([{ distortions: ['labelling'] }]);
  });

  it('saves a new rating beside the first one', async () => {
    const app = await renderEditor();
    await pressControl('tab', 'Reframe');

    await setSlider('Anxious', 0);
    await pressButton('Finish');

    expect(await app.readRecords(tables.entries)).toMatchObject([
      { emotions: [{ before: 80, after: 0 }] },
    ]);
  });

  it('saves an earlier date', async () => {
    const app = await renderEditor();
    await pressButton(/^When was this/);

    await enterText('Date (YYYY-MM-DD)', '2027-01-02');
    await pressButton('Done');
    await pressButton('Save');

    expect(await app.readRecords(tables.entries)).toMatchObject([{ localDate: '2027-01-02' }]);
  });

  it('keeps the automatic thought in view beside the evidence', async () => {
    await renderEditor();

    await pressButton('Next');

    expect(screen.getByText('“They think I can’t do this job.”')).toBeOnTheScreen();
  });

  it('returns to the previous part on Android’s Back', async () => {
    const { fakes } = await renderEditor();
    await pressButton('Next');

    await applyChange(fakes.backButton.emitPress);

    expect(screen.getByRole('tab', { name: 'Notice' })).toBeSelected();
  });

  it('renders no other field for a keystroke or its autosave', async () => {
    await renderEditor();
    // React gives a host element a new props object each time its component renders.
    const readFieldProps = () => ({
      situation: screen.getByLabelText('What happened?').props,
      thoughts: screen.getByLabelText('What went through your mind?').props,
      body: screen.getByLabelText('What did your body do?').props,
      emotion: screen.getByRole('checkbox', { name: 'Sad' }).props,
      rating: screen.getByRole('adjustable', { name: 'Anxious' }).props,
      date: screen.getByRole('button', { name: /^When was this/ }).props,
    });
    const initialProps = readFieldProps();

    await enterText('What happened?', 'A');
    await advanceTime(AUTOSAVE_DELAY_MS);

    const renderedFields = Object.entries(readFieldProps())
      .filter(([field, props]) => props !== initialProps[field])
      .map(([field]) => field);
    expect(renderedFields).toEqual(['situation']);
  });
});

describe('editor validation', () => {
  it('refuses to save without an emotion', async () => {
    const app = await renderEditor({ emotions: [] });

    await pressButton('Save');

    expect(screen.getByText('Choose at least one emotion.')).toBeOnTheScreen();
    expect(await app.readRecords(tables.entries)).toMatchObject([{ status: 'draft' }]);
  });

  it('removes an error once its field is valid', async () => {
    await renderEditor({ emotions: [] });
    await pressButton('Save');

    await pressControl('checkbox', 'Sad');

    expect(screen.queryByText('Choose at least one emotion.')).not.toBeOnTheScreen();
  });

  it('moves to the part that holds the first error', async () => {
    await renderEditor({ evidenceAgainst: 'a'.repeat(4001), newPerspective: 'a'.repeat(4001) });

    await pressButton('Save');

    expect(screen.getByRole('tab', { name: 'Examine' })).toBeSelected();
  });

  it('keeps over-limit text whole, as a draft', async () => {
    const app = await renderEditor();
    const situation = 'a'.repeat(5000);

    await enterText('What happened?', situation);
    await pressButton('Save');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText('5,000 / 4,000')).toBeOnTheScreen();
    expect(await app.readRecords(tables.entries)).toMatchObject([{ situation, status: 'draft' }]);
  });
});

describe('acceptance check 5: an entry without automatic thoughts', () => {
  it.each(['/entry/entry/edit', '/entry/entry'])(
    'shows a validation message and sends nothing from %s',
    async (url) => {
      const { fakes } = await renderApp({
        url,
        settings: { aiConsent: true },
        records: { entries: [buildEntry({ id: 'entry', automaticThoughts: '' })] },
      });

      await pressButton('Analyse with AI');

      expect(
        screen.getByText('To analyse this entry, add what went through your mind.'),
      ).toBeOnTheScreen();
      expect(fakes.aiClient.analysisRequests).toEqual([]);
    },
  );
});
