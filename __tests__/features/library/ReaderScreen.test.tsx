import { screen } from '@testing-library/react-native';
import { bookmarkCollection } from '../../../src/features/library/schemas';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import {
  pressText,
  renderReader,
  renderSearch,
  selectTab,
} from '../../../test/library';
import { buildBookmark } from '../../../test/libraryRecords';
import { readRecords, seedRecords } from '../../../test/records';
import {
  advanceTime,
  fillField,
  pressButton,
  renderTool,
  restartApp,
  selectRadio,
} from '../../../test/renderApp';

test('a search result opens the reader at its verse', async () => {
  await renderSearch('"lamp to my feet"');

  await pressButton(/^Psalm 119:105/);

  expect(
    screen.getByText(/I have sworn, and have confirmed it/),
  ).toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  await renderSearch('telephone');

  expect(screen.getByText('Nothing found for “telephone”')).toBeOnTheScreen();
});

test('a juz opens at its first ayah', async () => {
  await renderTool('Library');
  await selectTab('Qur’an');
  await selectRadio('Juz');

  await pressButton(/Al-Baqara 2:142/);

  expect(
    screen.getByText(/The foolish of the people will say/),
  ).toBeOnTheScreen();
});

test('a long chapter renders only its first rows', async () => {
  await renderReader('Psalm 119');

  expect(screen.getByText(/whose ways are blameless/)).toBeOnTheScreen();
  expect(screen.queryByText(/lamp to my feet/)).toBeNull();
});

test('Next continues into the following book', async () => {
  await renderReader('Malachi 4');

  await pressButton('Next');

  expect(screen.getByText('Matthew 1')).toBeOnTheScreen();
});

test('Continue offers the last position after a restart', async () => {
  const { services } = await renderReader('Psalm 119:105');
  await advanceTime(300);

  await restartApp(services);
  await pressButton('Library');
  await pressButton('Continue · Bible, Psalm 119:105');

  expect(screen.getByText(/lamp to my feet/)).toBeOnTheScreen();
});

describe('reading options', () => {
  test('changing the Bible version keeps the verse', async () => {
    await renderReader('Psalm 119:105');

    await pressButton('Reading options');
    await selectRadio('King James');
    await pressButton('Close');

    expect(screen.getByText(/a lamp unto my feet/)).toBeOnTheScreen();
  });

  test('the Qur’an’s English can be hidden', async () => {
    const { user } = await renderReader('Al-Faatiha 1:1');

    await pressButton('Reading options');
    await user.press(screen.getByRole('switch'));
    await pressButton('Close');

    expect(screen.getByText(/\u06dd٤/)).toBeOnTheScreen();
    expect(screen.queryByText(/Day of Judgment/)).toBeNull();
  });

  test('the text follows the font size', async () => {
    await renderReader('Psalm 23');

    await pressButton('Reading options');
    await pressButton('Larger text');
    await pressButton('Close');

    expect(screen.getByText('A Psalm by David.')).toHaveStyle({ fontSize: 18 });
  });
});

describe('verse actions', () => {
  async function renderVerseActions() {
    const app = await renderReader('John 11:35');
    await pressText(/Jesus wept/);
    return app;
  }

  test('copies the verse with its source', async () => {
    const { services } = await renderVerseActions();

    await pressButton('Copy');

    expect(services.clipboard.text).toBe('Jesus wept.\n— John 11:35 (WEB)');
  });

  test('shares the verse with its source', async () => {
    const { services } = await renderVerseActions();

    await pressButton('Share');

    expect(services.sharing.sharedTexts).toEqual([
      'Jesus wept.\n— John 11:35 (WEB)',
    ]);
  });

  test('a note bookmarks the verse', async () => {
    const { services } = await renderVerseActions();

    await pressButton('Add a note');
    await fillField('Note', 'The shortest verse');
    await pressButton('Save');

    expect(await readRecords(services, bookmarkCollection)).toMatchObject([
      { bookId: 'john', chapter: 11, verse: 35, note: 'The shortest verse' },
    ]);
  });

  test('a failed write keeps the note in its field', async () => {
    const { services } = await renderVerseActions();
    await pressButton('Add a note');
    await fillField('Note', 'The shortest verse');
    await advanceTime(300);

    services.storage.failNextWrite();
    await pressButton('Save');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(
      'The shortest verse',
    );
    expect(await readRecords(services, bookmarkCollection)).toEqual([]);
  });
});

describe('bookmarks', () => {
  const JOHN_3_16 = { bookId: 'john', chapter: 3, verse: 16 };

  async function renderBookmarks(bookmarks) {
    const services = createFakeServices();
    await seedRecords(services, bookmarkCollection, bookmarks);
    await renderTool('Library', services);
    await pressButton('Bookmarks');
  }

  test('Undo restores a removed bookmark with its note', async () => {
    await renderBookmarks([buildBookmark(JOHN_3_16, 'Memory verse')]);
    await pressButton('Options for John 3:16');
    await pressButton('Remove bookmark');
    expect(screen.getByText('No bookmarks here yet')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('Memory verse')).toBeOnTheScreen();
  });

  test('a bookmark in a book that is not bundled is left out', async () => {
    await renderBookmarks([
      buildBookmark({ bookId: 'tobit', chapter: 1 }),
      buildBookmark(JOHN_3_16),
    ]);

    expect(screen.getAllByLabelText(/^Options for/)).toHaveLength(1);
  });
});
