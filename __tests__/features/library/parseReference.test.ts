import { parseReference } from '../../../src/features/library';
import {
  getBook,
  listBooks,
} from '../../../src/features/library/content/catalog';
import { formatLocation } from '../../../src/features/library/content/locations';

test.each([
  ['jn 3:16', 'John 3:16'],
  ['John 3 : 16.', 'John 3:16'],
  ['john 3 v 16', 'John 3:16'],
  ['John chapter 3 verse 16', 'John 3:16'],
  ['john 3:16-18', 'John 3:16-18'],
  ['john 3:35-99', 'John 3:35-36'],
  ['1 cor 13', '1 Corinthians 13'],
  ['1jn1:9', '1 John 1:9'],
  ['II Kings 2.11', '2 Kings 2:11'],
  ['Psalm 23', 'Psalm 23'],
  ['Phil. 4:13', 'Philippians 4:13'],
  ['Phillipians 4:13', 'Philippians 4:13'],
  ['song of songs 2:1', 'Song of Solomon 2:1'],
  ['Jude 5', 'Jude 1:5'],
  ['quran 2:255', 'Al-Baqara 2:255'],
  ['Q2:255', 'Al-Baqara 2:255'],
  ['baqarah 255', 'Al-Baqara 2:255'],
  ['Al-Baqara 2:255', 'Al-Baqara 2:255'],
  ['surah 2 ayah 255', 'Al-Baqara 2:255'],
  ['البقرة ٢٥٥', 'Al-Baqara 2:255'],
  ['Ayatul Kursi', 'Al-Baqara 2:255'],
  ['ali imran 5', 'Aal-i-Imraan 3:5'],
  ['surah Ya-Sin', 'Yaseen'],
  ['سورة الكهف', 'Al-Kahf'],
])('parses "%s" as %s', (text, expected) => {
  expect(formatLocation(parseReference(text))).toBe(expected);
});

describe.each([
  ['2:255', 'quran', 'Al-Baqara 2:255'],
  ['18', 'quran', 'Al-Kahf'],
  ['maryam', 'quran', 'Maryam'],
  ['mark', 'bible', 'Mark 1'],
  ['is 2', 'bible', 'Isaiah 2'],
])('"%s"', (text, context, expected) => {
  test(`is ${expected} in a search of the ${context}`, () => {
    expect(formatLocation(parseReference(text, context))).toBe(expected);
  });

  test('is not a reference in conversation', () => {
    expect(parseReference(text)).toBeNull();
  });
});

test.each([
  '',
  'john 22',
  'john 3:37',
  'john 0',
  'john 3:0',
  'quran 115',
  'baqarah 3:5',
  'what is 2 plus 2',
  'son',
  'constructor 1',
])('rejects "%s"', text => {
  expect(parseReference(text, 'bible')).toBeNull();
});

test('every book of the Bible is found by its title', () => {
  const books = listBooks('bible');

  const bookIds = books.map(
    book => parseReference(`${book.title} 1:1`)?.bookId,
  );

  expect(bookIds).toEqual(books.map(book => book.id));
});

test.each(['title', 'arabicTitle'])('every surah is found by its %s', field => {
  const surahs = getBook('quran').chapters;

  const numbers = surahs.map(
    surah => parseReference(surah[field], 'quran')?.chapter,
  );

  expect(numbers).toEqual(surahs.map((_, index) => index + 1));
});
