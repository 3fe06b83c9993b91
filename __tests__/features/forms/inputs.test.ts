import {
  choicesTextSchema,
  createField,
  insertField,
} from '../../../src/features/forms/fields';
import {
  createAnswersSchema,
  createInputs,
} from '../../../src/features/forms/inputs';
import { countChoices } from '../../../src/features/forms/summary';
import { createForm } from '../../../src/features/forms/templates';
import { i18n } from '../../../src/i18n/i18n';

function parseInput(type, input, required = true) {
  const field = createField(type, { id: 'answer', required });
  return createAnswersSchema([field]).safeParse({ answer: input });
}

test.each([
  ['text', ' Ada ', 'Ada'],
  ['text', '0', '0'],
  ['number', '0', 0],
  ['number', '-2,5', -2.5],
  ['number', '١٢', 12],
  ['checkbox', true, true],
])('a required %s field accepts %j as %j', (type, input, expected) => {
  expect(parseInput(type, input).data).toEqual({ answer: expected });
});

test.each([
  ['text', '  \n', 'Enter an answer'],
  ['number', ' ', 'Enter a number'],
  ['number', '12 bags', 'Enter a number, such as 12 or 3.5'],
  ['number', '1234567890123456', 'Use at most 15 digits'],
  ['date', '', 'This needs a date'],
  ['choice', '', 'Choose one'],
  ['checkbox', false, 'Tick this box'],
])('a required %s field refuses %j', (type, input, expectedMessage) => {
  expect(parseInput(type, input).error.issues[0].message).toBe(expectedMessage);
});

test('stores no answer for an optional number that is blank', () => {
  expect(parseInput('number', ' ', false).data).toEqual({});
});

test.each([0, 1500, 6.524379, 0.0000001])(
  'reads the stored number %d back unchanged for editing',
  value => {
    const { answer } = createInputs([createField('number', { id: 'answer' })], {
      answer: value,
    });

    expect(parseInput('number', answer).data).toEqual({ answer: value });
  },
);

describe('in French', () => {
  beforeAll(() => i18n.changeLanguage('fr'));
  afterAll(() => i18n.changeLanguage('en'));

  test('reads a comma before three digits as the decimal separator', () => {
    expect(parseInput('number', '1,250').data).toEqual({ answer: 1.25 });
  });

  test('fills a number input with a decimal comma', () => {
    const field = createField('number', { id: 'answer' });

    expect(createInputs([field], { answer: 1.125 })).toEqual({
      answer: '1,125',
    });
  });
});

test('ignores blank and repeated lines among the choices', () => {
  expect(choicesTextSchema.parse(' Maize\r\n\r\nRice\nMaize\n')).toEqual([
    'Maize',
    'Rice',
  ]);
});

test('refuses a single choice', () => {
  expect(() => choicesTextSchema.parse('Maize')).toThrow('2 to 200');
});

test('refuses field 101', () => {
  const fields = Array.from({ length: 100 }, () => createField('text'));

  expect(() =>
    insertField(createForm('Survey', fields), createField('text')),
  ).toThrow('at most 100 fields');
});

test('counts a choice that was removed after being chosen', () => {
  const field = createField('choice', { choices: ['Maize', 'Rice'] });

  expect(countChoices(field, ['Yam', 'Rice', 'Rice'])).toEqual([
    { choice: 'Maize', count: 0 },
    { choice: 'Rice', count: 2 },
    { choice: 'Yam', count: 1 },
  ]);
});
