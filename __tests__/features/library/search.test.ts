import {
  findVersesOnSubject,
  parseReference,
} from '../../../src/features/library';
import { loadVerses } from '../../../src/features/library/content/catalog';
import { formatLocation } from '../../../src/features/library/content/locations';
import { compileQuery } from '../../../src/features/library/search/compileQuery';
import { findSearchResults } from '../../../src/features/library/search/homeSearch';
import { searchCollection } from '../../../src/features/library/search/searchCollection';
import { searchWithFallback } from '../../../src/features/library/search/searchWithFallback';
import { createSnippet } from '../../../src/features/library/search/snippet';
import { SUBJECTS } from '../../../src/features/library/search/subjects';
import { createStores } from '../../../src/storage/stores';
import { createFakeServices } from '../../../test/fakes/fakeServices';

async function findReferences(collection, query, bibleEdition = 'web') {
  const { matches } = await searchCollection({
    collection,
    query,
    bibleEdition,
  });
  return matches.map(formatLocation);
}

test.each([
  ['Yahweh is my shepherd', 'web'],
  ['the Lord is my shepherd', 'kjv'],
])(
  'with the WEB selected, finds "%s" in the %s',
  async (query, expectedEdition) => {
    const { edition, matches } = await searchWithFallback({
      collection: 'bible',
      query,
      bibleEdition: 'web',
    });

    expect(edition).toBe(expectedEdition);
    expect(matches.map(formatLocation)).toContain('Psalm 23:1');
  },
);

describe('English search', () => {
  test.each([
    ['a phrase', '"jesus wept"', 'web', 'John 11:35'],
    ['a phrase in curly quotes', '“Jesus wept”', 'web', 'John 11:35'],
    ['a phrase without its closing quote', '"jesus wept', 'web', 'John 11:35'],
    [
      'a phrase across poetry lines',
      '"my feet and a light"',
      'web',
      'Psalm 119:105',
    ],
    ['a phrase across italics', '"thy word is a lamp"', 'kjv', 'Psalm 119:105'],
    ['words in any order', 'aloes nicodemus', 'web', 'John 19:39'],
    ['a word with an apostrophe', '"Jacob’s well"', 'kjv', 'John 4:6'],
  ])('finds %s', async (_, query, edition, expected) => {
    expect(await findReferences('bible', query, edition)).toEqual([expected]);
  });

  test.each([
    ['part of a word', 'nicodem'],
    ['a phrase that spans two verses', '"jesus wept the jews"'],
    ['regular expression syntax', '.* ( [ \\'],
  ])('finds nothing for %s', async (_, query) => {
    expect(await findReferences('bible', query)).toEqual([]);
  });

  test('searches the Qur’an’s translation', async () => {
    expect(await findReferences('quran', 'spider')).toEqual([
      'Al-Ankaboot 29:41',
    ]);
  });

  test('stops once it is aborted', async () => {
    const request = {
      collection: 'bible',
      query: 'Nicodemus',
      bibleEdition: 'web',
    };

    const { matches } = await searchCollection(request, AbortSignal.abort());

    expect(matches).toEqual([]);
  });
});

describe('Arabic search', () => {
  test.each([
    ['the article', 'قبور', 'Al-Aadiyaat 100:9'],
    ['vowel marks in the query', 'قُبُورٌ', 'Al-Aadiyaat 100:9'],
    ['a preposition', 'صبر', 'Al-Asr 103:3'],
    ['an article that has lost its alef', 'المتقين', 'Al-Baqara 2:2'],
    ['a superscript alef', 'الكتاب', 'Al-Baqara 2:2'],
    ['an alef written as waw', 'الصلاة', 'Al-Baqara 2:3'],
    ['a letter under a shadda', 'الليل', 'Al-Lail 92:1'],
    ['a hamza before an alef', 'القرآن', 'Ar-Rahmaan 55:2'],
    ['a joined vocative', '"يا أيها الكافرون"', 'Al-Kaafiroon 109:1'],
    ['a pause sign inside a phrase', '"لا ريب فيه"', 'Al-Baqara 2:2'],
  ])('matches despite %s', async (_, query, expected) => {
    expect(await findReferences('quran', query)).toContain(expected);
  });

  test('does not match part of a word', async () => {
    expect(await findReferences('quran', 'قبو')).toEqual([]);
  });
});

describe('snippets', () => {
  test('isolate each match', () => {
    const { patterns } = compileQuery('lamp "my path"');

    expect(createSnippet('|A lamp,|a light for my path.', patterns)).toEqual([
      'A ',
      'lamp',
      ', a light for ',
      'my path',
      '.',
    ]);
  });

  test('start shortly before a late match', () => {
    const { patterns } = compileQuery('end');

    const [leadingText] = createSnippet(
      'a b c d e f g h i j k l end',
      patterns,
    );

    expect(leadingText).toBe('…e f g h i j k l ');
  });

  test('isolate a whole Arabic word with its prefix and marks', () => {
    const ayah = loadVerses('uthmani', { bookId: 'quran', chapter: 100 })[8];

    const [, match] = createSnippet(ayah, compileQuery('قبور').patterns);

    expect(match).toBe('ٱلْقُبُورِ');
  });
});

describe('verses on a subject', () => {
  test.each([
    ['bible', 'patience', 'Romans 12:12'],
    ['quran', 'being patient', 'Al-Baqara 2:153'],
    ['quran', 'spider', 'Al-Ankaboot 29:41'],
  ])('in the %s, "%s" starts with %s', async (scripture, subject, expected) => {
    const [passage] = await findVersesOnSubject(scripture, subject);

    expect(passage.title).toBe(expected);
  });

  test.each(['bible', 'quran'])(
    'every listed %s reference names a verse',
    scripture => {
      const invalidReferences = SUBJECTS.flatMap(subject =>
        subject[scripture].split(','),
      ).filter(reference => !parseReference(reference, scripture)?.verse);

      expect(invalidReferences).toEqual([]);
    },
  );
});

test.each([
  ['jn 3:16', 'Bible', 'John 3:16'],
  ['2:255', 'Qur’an', 'Al-Baqara 2:255'],
  ['anansi', 'Stories', 'Anansi and the Pot of Wisdom'],
  ['procrastination', 'Speeches', 'Ten Minutes'],
])('search from Home lists "%s" under %s', async (query, groupTitle, title) => {
  const stores = await createStores(createFakeServices());

  expect(await findSearchResults(query, stores)).toMatchObject([
    { title: groupTitle, results: [{ title }] },
  ]);
});
