/** @jest-environment node */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { readCourses } from '../../../scripts/content/courses/readCourses';

const FILLER = 'word '.repeat(600);
const LESSON = `# Counting

${FILLER}

## Worked example: eggs

\`\`\`python
## Count the trays
print(3)
\`\`\`

## A common mistake

Typing \`<b>\`.

## Try it

Count to two.

### Answer

One, two.

## Key terms

- **Tally**: A running count.
- **Tray**: A holder for eggs.
- **Dozen**: A group of twelve.
`;
const QUESTION = `- prompt: How many?
  options: [One, Two, Three, Four]
  correctIndex: 1
  explanation: There are two.
`;
const COURSE = `title: Numbers
category: other
order: 1
summary: Count things.
icon: calculator-outline
cover: forest
`;
const FILES = {
  'course.yaml': COURSE,
  '01-counting.md': LESSON,
  '01-counting.quiz.yaml': QUESTION.repeat(5),
};

function readFiles(files) {
  const contentDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'courses-'));
  fs.mkdirSync(path.join(contentDirectory, 'numbers'));
  for (const [fileName, text] of Object.entries(files)) {
    fs.writeFileSync(path.join(contentDirectory, 'numbers', fileName), text);
  }
  try {
    return readCourses(contentDirectory);
  } finally {
    fs.rmSync(contentDirectory, { recursive: true });
  }
}

test('reads a course from its files alone', () => {
  const [course] = readFiles(FILES);

  expect(course.lessons).toMatchObject([
    {
      lesson: { id: 'numbers/counting', title: 'Counting', readingMinutes: 5 },
      content: { exerciseMd: 'Count to two.', answerMd: 'One, two.' },
    },
  ]);
});

test('reads a lesson with a byte order mark and CRLF line endings', () => {
  const lesson = `\uFEFF${LESSON.replaceAll('\n', '\r\n')}`;

  expect(readFiles({ ...FILES, '01-counting.md': lesson })).toEqual(
    readFiles(FILES),
  );
});

test.each([
  ['course.yaml', 'at category', 'other', 'maths'],
  ['course.yaml', 'Ionicons name', 'calculator', 'abacus'],
  ['01-counting.md', '600 to 900 words', FILLER, 'Short.'],
  ['01-counting.md', '"# Title"', '# Counting', 'Counting'],
  ['01-counting.md', 'Expected the headings', '### Answer', ''],
  ['01-counting.md', 'text in every section', 'One, two.', ''],
  ['01-counting.md', '3 to 6 key terms', /- \*\*Dozen.*/, ''],
  ['01-counting.md', 'found "- Tray', '**Tray**', 'Tray'],
  ['01-counting.md', 'no language', 'python', ''],
  ['01-counting.md', 'exceeds 60 characters', 'print(3)', 'x'.repeat(61)],
  ['01-counting.md', 'raw HTML', '`<b>`', '<b>'],
  ['01-counting.md', 'link or image', 'Typing', '[Typing](keys.html)'],
  ['01-counting.md', 'more than 4 columns', 'Typing', '|a|b|c|d|e|\n'],
  ['01-counting.quiz.yaml', '5 items', QUESTION, ''],
  ['01-counting.quiz.yaml', 'correctIndex', 'Index: 1', 'Index: 4'],
  ['01-counting.quiz.yaml', 'distinct options', 'Four', 'One'],
])('rejects %s with "%s"', (fileName, expectedMessage, text, replacement) => {
  const files = {
    ...FILES,
    [fileName]: FILES[fileName].replace(text, replacement),
  };

  expect(() => readFiles(files)).toThrow(
    new RegExp(`${fileName}: .*${expectedMessage}`, 's'),
  );
});

test('rejects a lesson without a quiz', () => {
  expect(() => readFiles({ ...FILES, '02-adding.md': LESSON })).toThrow(
    '02-adding.quiz.yaml',
  );
});

test('rejects a gap in the lesson numbers', () => {
  expect(() => readFiles({ ...FILES, '03-adding.md': LESSON })).toThrow(
    'expected a name like 02-my-lesson.md',
  );
});

test('rejects a key term that two lessons define', () => {
  const files = {
    ...FILES,
    '02-adding.md': LESSON,
    '02-adding.quiz.yaml': QUESTION.repeat(5),
  };

  expect(() => readFiles(files)).toThrow(
    'Duplicate key term "tally" in numbers/counting and numbers/adding',
  );
});
