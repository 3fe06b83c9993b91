import { findKeyTerm, listQuizQuestions } from '../../../src/features/courses';
import { listLessons } from '../../../src/features/courses/content/catalog';
import { searchLessons } from '../../../src/features/courses/content/subjects';

function getQuestionShare(predicate) {
  const questions = listQuizQuestions();
  return questions.filter(predicate).length / questions.length;
}

test('bundles at least 96 lessons and 480 questions', () => {
  expect(listLessons().length).toBeGreaterThanOrEqual(96);
  expect(listQuizQuestions().length).toBeGreaterThanOrEqual(480);
});

test.each([0, 1, 2, 3])(
  'always choosing option %i scores under 30%%',
  index => {
    expect(
      getQuestionShare(({ correctIndex }) => correctIndex === index),
    ).toBeLessThan(0.3);
  },
);

test('always choosing the longest option scores under 35%', () => {
  const share = getQuestionShare(({ options, correctIndex }) => {
    const lengths = options.map(option => option.length);
    return lengths.indexOf(Math.max(...lengths)) === correctIndex;
  });

  expect(share).toBeLessThan(0.35);
});

test('returns the definition and lesson of a key term', () => {
  expect(findKeyTerm('cash flow')).toMatchObject({
    definition: 'The movement of money into and out of a business.',
    lesson: { id: 'bookkeeping-basics/profit-is-not-cash' },
    courseTitle: 'Bookkeeping basics',
  });
});

test.each([
  ['a primary key', 'Primary key'],
  ['CASHFLOW?', 'Cash flow'],
  ['break even point', 'Break-even point'],
  ['debtors', 'Debtor'],
  ['ip addresses', 'IP address'],
  ['liabilities', 'Liability'],
  ['normalization', 'Normalisation'],
  ['http', undefined],
  ['a market', undefined],
  ['your budget', undefined],
  ['', undefined],
])('resolves the phrase "%s" to the key term %s', (phrase, expectedTerm) => {
  expect(findKeyTerm(phrase)?.term).toBe(expectedTerm);
});

test.each([
  ['python', ['programming-with-python']],
  ['Marketing', ['marketing-foundations', 'selling-online-with-a-phone']],
  ['accounting', ['bookkeeping-basics']],
  ['inflation', ['personal-finance']],
  ['geography', []],
  ['(*', []],
])('draws questions on "%s" from %j', (subject, expectedCourseIds) => {
  const courseIds = listQuizQuestions(subject).map(
    ({ lessonId }) => lessonId.split('/')[0],
  );

  expect([...new Set(courseIds)]).toEqual(expectedCourseIds);
});

test.each([
  ['gross profit', 'Profit is not cash'],
  ['python loops', 'Repeating work with loops'],
  ['borrowing', 'Before you borrow'],
  ['infla', 'Interest and inflation'],
])('ranks first for "%s" the lesson "%s"', (query, expectedTitle) => {
  expect(searchLessons(query)[0].title).toBe(expectedTitle);
});

test('does not match a query inside a word', () => {
  expect(searchLessons('rice')).toEqual([]);
});
