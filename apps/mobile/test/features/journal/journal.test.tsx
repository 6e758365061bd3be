import { addLocalDays } from '@cbt/core';
import { buildEntry, TEST_TODAY } from '@cbt/core/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { SEARCH_DELAY_MS } from '../../../src/features/journal/use-journal-filter';
import { tables } from '../../../src/storage/tables';
import { PAGE_SIZE } from '../../../src/storage/use-records';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  setSlider,
} from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const workEntry = buildEntry({ id: 'work', distortions: ['mind-reading'] });
const dinnerEntry = buildEntry({
  id: 'dinner',
  localDate: '2022-01-08',
  situation: 'Cancelled dinner at the café.',
  automaticThoughts: 'I always let people down.',
  emotions: [{ name: 'sad', before: 70, after: 40 }],
});

function renderJournal(entries = [workEntry, dinnerEntry], options = {}) {
  return renderApp({ url: '/journal', records: { entries }, ...options });
}

/** FlashList recycles its cells, so their `top` gives the visual order and the tree does not. */
function getCellOffset(element) {
  return element.props.style?.top ?? getCellOffset(element.parent);
}

/** Returns the quoted thought of each entry card, in list order. */
function listThoughts() {
  return screen
    .queryAllByText(/^“/)
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map((element) => element.props.children);
}

describe('acceptance check 4: a journal entry', () => {
  it('appears at the top of the list once saved', async () => {
    await renderJournal([dinnerEntry]);
    await pressButton('New entry');
    await enterText('What happened?', 'Missed the train.');
    await enterText('What went through your mind?', 'The day is ruined.');
    await pressControl('checkbox', 'Anxious');
    await setSlider('Anxious', 80);

    await pressButton('Save');

    expect(listThoughts()).toEqual(['“The day is ruined.”', '“I always let people down.”']);
    expect(screen.getByRole('button', { name: /ruined/ })).toHaveAccessibleName(
      'Today, 9:41, “The day is ruined.”, Missed the train., Anxious 80',
    );
  });

  it('shows its edits in the list', async () => {
    await renderJournal([dinnerEntry]);
    await pressButton(/let people down/);
    await pressButton('Edit');
    await enterText('What went through your mind?', 'I needed rest.');

    await pressButton('Save');
    await pressButton('Back');

    expect(listThoughts()).toEqual(['“I needed rest.”']);
  });

  it('is removed after Delete is confirmed in the editor', async () => {
    await renderJournal();
    await pressButton(/let people down/);
    await pressButton('Edit');

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(listThoughts()).toEqual(['“They think I can’t do this job.”']);
  });

  it('is removed after Delete is confirmed in the reading view', async () => {
    await renderJournal();
    await pressButton(/let people down/);

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(listThoughts()).toEqual(['“They think I can’t do this job.”']);
  });

  it('is kept if Delete is not confirmed', async () => {
    const app = await renderJournal([dinnerEntry], { url: '/entry/dinner' });

    await pressButton('Delete entry');
    await pressButton('Keep it');

    expect(await app.readRecords(tables.entries)).toEqual([dinnerEntry]);
  });
});

describe('journal list', () => {
  it('opens the editor from the empty state', async () => {
    const app = await renderJournal([]);

    await pressButton('Write first entry');

    expect(app.getPathname()).toBe('/entry/new');
  });

  it('says where saved entries will appear while there is only a draft', async () => {
    await renderJournal([buildEntry({ status: 'draft' })]);

    expect(screen.getByText('Entries appear here once you’ve saved them.')).toBeOnTheScreen();
  });

  it('shows one heading for each period', async () => {
    await renderJournal([workEntry, buildEntry(), dinnerEntry]);

    const headings = screen.getAllByRole('header').map((heading) => heading.props.children);
    expect(headings).toEqual(['Journal', 'This week', 'January 2022']);
  });

  it('shows the stored day when travel has moved the timestamp to the next day', async () => {
    await renderJournal([buildEntry({ localDate: addLocalDays(TEST_TODAY, -1) })]);

    expect(screen.getByRole('button', { name: /this job/ })).toHaveAccessibleName(/^Yesterday, “/);
  });

  it('opens the export screen', async () => {
    const app = await renderJournal();

    await pressButton('Export journal');

    expect(app.getPathname()).toBe('/export');
  });

  it('marks only analysed entries', async () => {
    await renderJournal([{ ...workEntry, analysisId: 'analysis' }, dinnerEntry]);

    expect(screen.getByRole('button', { name: /Analysed/ })).toHaveAccessibleName(/this job/);
  });

  it('finds an entry from five years ago in any case or accent', async () => {
    await renderJournal();

    await enterText('Search entries', 'CAFE');
    await advanceTime(SEARCH_DELAY_MS);

    expect(listThoughts()).toEqual(['“I always let people down.”']);
  });

  it('shows every entry again after a search without results', async () => {
    await renderJournal();
    await enterText('Search entries', 'holiday');
    await advanceTime(SEARCH_DELAY_MS);

    await pressButton('Show all entries');

    expect(listThoughts()).toHaveLength(2);
  });

  it('filters by emotion', async () => {
    await renderJournal();

    await pressControl('radio', 'Sad');

    expect(listThoughts()).toEqual(['“I always let people down.”']);
  });

  it('reaches an entry beyond the first page by scrolling', async () => {
    const newerEntries = Array.from({ length: PAGE_SIZE }, (_, index) =>
      buildEntry({ localDate: addLocalDays(TEST_TODAY, -index) }),
    );
    await renderJournal([...newerEntries, dinnerEntry]);

    fireEvent.scroll(screen.getByText('This week'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 2400 },
        contentSize: { width: 390, height: 3000 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await advanceTime(100);

    expect(listThoughts()).toContain('“I always let people down.”');
  });

  it('reports an unreadable record beside the readable ones', async () => {
    await renderJournal(undefined, {
      configureFakes: async (_fakes, databaseFile) => {
        const connection = await databaseFile.open();
        await connection.execute("UPDATE entries SET json = '{' WHERE id = 'work'");
        await connection.close();
      },
    });

    expect(screen.getByText('1 record couldn’t be read')).toBeOnTheScreen();
    expect(listThoughts()).toEqual(['“I always let people down.”']);
  });

  it('loads on a retry after a failed read', async () => {
    const { fakes } = await renderJournal(undefined, { url: '/settings' });
    fakes.databaseFile.faults.read = 'fail';
    await pressControl('tab', 'Journal');
    fakes.databaseFile.faults.read = undefined;

    await pressButton('Try again');

    expect(listThoughts()).toHaveLength(2);
  });

  it.each(['emotion=anxious', 'distortion=mind-reading', 'from=2026-11-16'])(
    'lists only the matches of /entries?%s',
    async (queryString) => {
      await renderJournal(undefined, { url: `/entries?${queryString}` });

      expect(listThoughts()).toEqual(['“They think I can’t do this job.”']);
    },
  );
});

describe('reading view', () => {
  it('shows the ratings before and after', async () => {
    await renderJournal(undefined, { url: '/entry/dinner' });

    expect(screen.getByRole('img', { name: 'Sad 70, then 40' })).toBeOnTheScreen();
  });

  it('explains a thinking pattern', async () => {
    await renderJournal(undefined, { url: '/entry/work' });

    await pressButton(/^Mind reading/);

    expect(
      screen.getByText('What did they say or do, and which part did I add?'),
    ).toBeOnTheScreen();
  });

  it.each(['', '/edit', '/analysis'])('has a state for /entry/unknown%s', async (suffix) => {
    await renderJournal([], { url: `/entry/unknown${suffix}` });

    expect(screen.getByText('This entry isn’t here')).toBeOnTheScreen();
  });
});
