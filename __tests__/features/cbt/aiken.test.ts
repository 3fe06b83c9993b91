import { formatAiken } from '../../../src/features/cbt/aiken/formatAiken';
import { parseAiken } from '../../../src/features/cbt/aiken/parseAiken';

const FIRST_TEXT = 'Capital of Ghana?\nA. Lagos\nB. Accra\nANSWER: B';
const SECOND_TEXT = 'Largest ocean?\nA. The Pacific\nB. Indian\nANSWER: A';
const FIRST_QUESTION = {
  prompt: 'Capital of Ghana?',
  options: ['Lagos', 'Accra'],
  correctIndex: 1,
};
const SECOND_QUESTION = {
  prompt: 'Largest ocean?',
  options: ['The Pacific', 'Indian'],
  correctIndex: 0,
};
const STRICT_TEXT = `${FIRST_TEXT}\n\n${SECOND_TEXT}\n`;

function listProblems(text: string) {
  return parseAiken(text).problems.map(({ line, code }) => [
    line.lineNumber,
    code,
  ]);
}

test.each([
  ['strict Aiken', STRICT_TEXT],
  ['Windows line ends', STRICT_TEXT.replaceAll('\n', '\r\n')],
  ['no blank lines', `${FIRST_TEXT}\n${SECOND_TEXT}`],
  ['double spacing', STRICT_TEXT.replaceAll('\n', '\n\n')],
  ['indentation', STRICT_TEXT.replaceAll('\n', ' \n\t')],
  ['no-break spaces', STRICT_TEXT.replaceAll(' ', '\u00a0')],
  ['direction marks', STRICT_TEXT.replaceAll('\n', '\n\u200f')],
  ['numbered questions', `1. ${FIRST_TEXT}\n2) ${SECOND_TEXT}`],
  ['labelled numbers', `Q1: ${FIRST_TEXT}\nQuestion 2\n${SECOND_TEXT}`],
  ['a) options', STRICT_TEXT.replaceAll('A. ', 'a) ').replaceAll('B. ', '(b)')],
  ['Answer: b', STRICT_TEXT.replace('ANSWER: B', 'Answer: b')],
  ['Ans. (B)', STRICT_TEXT.replace('ANSWER: B', 'Ans. (B)')],
  ['an answer given as its text', STRICT_TEXT.replace(': B', ': accra')],
  [
    'an answer given as letter and text',
    STRICT_TEXT.replace(': B', ': B. Accra'),
  ],
  ['a wrapped prompt', STRICT_TEXT.replace('Capital of', 'Capital\nof')],
  ['a wrapped option', STRICT_TEXT.replace('The Pacific', 'The\nPacific')],
  ['options on one line', STRICT_TEXT.replaceAll('\nB.', '\t\tB.')],
  [
    'options on the line of their prompt',
    STRICT_TEXT.replaceAll('\nA.', ' (a)').replaceAll('\nB.', ' (b)'),
  ],
  ['French labels', STRICT_TEXT.replaceAll('ANSWER:', 'Réponse\u00a0:')],
  [
    'Arabic labels',
    STRICT_TEXT.replace('A. L', 'أ. L')
      .replace('B. A', 'ب. A')
      .replace('ANSWER: B', 'الإجابة: ب'),
  ],
])('reads %s', (_name, text) => {
  expect(parseAiken(text)).toMatchObject({
    questions: [FIRST_QUESTION, SECOND_QUESTION],
    problems: [],
  });
});

test.each([
  '2.5 + 2.5 = ?',
  'A. Lincoln led which country?',
  'C. elegans is a what?',
  'Answer a simple question: why?',
  'Which are true?\n1. Ice floats\n2. Iron floats',
  'Which are true?\ni. Ice floats\nii. Iron floats',
])('keeps the prompt %j whole', prompt => {
  const { questions } = parseAiken(
    `${FIRST_TEXT}\n\n${prompt}\nA. x\nB. y\nANSWER: A`,
  );

  expect(questions[1].prompt).toBe(prompt);
});

test('distinguishes options that differ only by letter case', () => {
  const { questions } = parseAiken('Cobalt?\nA. CO\nB. Co\nAnswer: Co');

  expect(questions[0].correctIndex).toBe(1);
});

test.each(['Arthur C. Clarke', 'Both (a) and (b) apply'])(
  'keeps the option %j whole',
  option => {
    const { questions } = parseAiken(`Who?\nA. x\nB. ${option}\nANSWER: A`);

    expect(questions[0].options).toEqual(['x', option]);
  },
);

test('reads a wrapped explanation', () => {
  const { questions } = parseAiken(
    `1. ${FIRST_TEXT}\nExplanation: On the\ncoast.\n2. ${SECOND_TEXT}`,
  );

  expect(questions.map(({ explanation }) => explanation)).toEqual([
    'On the coast.',
    '',
  ]);
});

test.each([
  ['a heading', 'Geography test', 1, 'missingOptions'],
  ['a question without options', 'Why?\nANSWER: A', 1, 'missingOptions'],
  ['options without a prompt', 'A. x\nB. y\nANSWER: A', 1, 'missingPrompt'],
  ['a missing answer', 'Why?\nA. x\nB. y', 1, 'missingAnswer'],
  ['one option', 'Why?\nA. x\nANSWER: A', 1, 'optionCount'],
  [
    'ambiguous options on one line',
    'Who?\nA. Lyndon B. Johnson B. Ford\nANSWER: A',
    1,
    'optionCount',
  ],
  [
    'seven options',
    'Why?\nA. 1\nB. 2\nC. 3\nD. 4\nE. 5\nF. 6\nG. 7\nANSWER: A',
    1,
    'optionCount',
  ],
  ['an empty option', 'Why?\nA. x\nB.\nANSWER: A', 1, 'emptyOption'],
  ['a skipped letter', 'Why?\nA. x\nC. y\nANSWER: A', 3, 'optionOrder'],
  [
    'an answer past the options',
    'Why?\nA. x\nB. y\nANSWER: D',
    4,
    'unknownAnswer',
  ],
  [
    'an answer that fits two options',
    'Why?\nA. CO\nB. Co\nANSWER: co',
    4,
    'unknownAnswer',
  ],
  ['two answers', 'Why?\nA. x\nB. y\nANSWER: A and B', 4, 'unknownAnswer'],
  [
    'a prompt over the limit',
    `${'x'.repeat(3001)}\nA. x\nB. y\nANSWER: A`,
    1,
    'tooLong',
  ],
])('reports %s by line', (_name, text, lineNumber, code) => {
  expect(listProblems(`${text}\n\n${SECOND_TEXT}`)).toEqual([
    [lineNumber, code],
  ]);
});

test('reads the question that directly follows one with no answer', () => {
  const { questions } = parseAiken(`Why?\nA. x\nB. y\n${SECOND_TEXT}`);

  expect(questions).toMatchObject([SECOND_QUESTION]);
});

test('does not give a question the answer of the next one', () => {
  expect(listProblems('1. Why?\nA. x\nB. y\n2. True?\nANSWER: A')).toEqual([
    [1, 'missingAnswer'],
    [4, 'missingOptions'],
  ]);
});

test('exports the text that it imported', () => {
  expect(formatAiken(parseAiken(STRICT_TEXT).questions)).toBe(STRICT_TEXT);
});

test('exports a prompt with line breaks on one line', () => {
  expect(
    formatAiken([{ ...FIRST_QUESTION, prompt: 'Capital\nof Ghana?' }]),
  ).toBe(`${FIRST_TEXT}\n`);
});
