import { checkIntents } from '../../../../scripts/content/chat/checkIntents';

const SPELLINGS = new Map([['im', 'i am']]);

function buildIntent(id, { extraPatterns = [], ...overrides } = {}) {
  return {
    id,
    patterns: [
      ...Array.from({ length: 10 }, (_, index) => `${id} ${index}`),
      ...extraPatterns,
    ],
    replies: [{ text: 'One.' }, { text: 'Two.' }, { text: 'Three.' }],
    ...overrides,
  };
}

test('accepts valid intents', () => {
  expect(
    checkIntents([buildIntent('a.one'), buildIntent('a.two')], SPELLINGS),
  ).toEqual([]);
});

test('rejects a pattern that two intents share after normalisation', () => {
  const intents = [
    buildIntent('a.one', { extraPatterns: ['i am here'] }),
    buildIntent('a.two', { extraPatterns: ["I'm here!"] }),
  ];

  expect(checkIntents(intents, SPELLINGS)).toEqual([
    'a.two: pattern "I\'m here!" is also in a.one',
  ]);
});

test('lists every problem at once', () => {
  const intent = buildIntent('a.one', {
    negatedIntent: 'a.missing',
    patterns: ['hello'],
    replies: [
      { text: 'Hi, {name}.', followUp: { yes: [{ text: '{city}!' }] } },
    ],
  });

  expect(checkIntents([intent], SPELLINGS)).toEqual([
    'a.one: unknown negatedIntent a.missing',
    'a.one: has 1 patterns, expected at least 10',
    'a.one: has 0 unconditional replies, expected at least 3',
    'a.one: unknown placeholder {city}',
  ]);
});
