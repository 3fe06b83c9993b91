import fc from 'fast-check';
import { getLastReply } from './conversation';

test.each([
  ['why were ziggurats terraced', /^I don't know the reason/],
  [
    'what do you know about brutalist architecture',
    /^I don't know much about brutalist architecture/,
  ],
  ['can you varnish a canoe', /^I can't varnish a canoe/],
  ['the kiln got damaged overnight', /I'm sorry/],
  ['our choir finally reached the regionals', /good news/],
  ['xkcdq zzvbn qqrtp', /^I couldn't make that out/],
  [
    'The ferry crossed the estuary beneath a pewter sky. '.repeat(6),
    /^Thank you for telling me all that/,
  ],
  ['😭', /^Oh no/],
  ['???', /^You look puzzled/],
  ['नमस्ते दोस्त', /only read English/],
])('fits the fallback to "%s"', async (text, expectedText) => {
  expect(await getLastReply(text)).toMatchObject({
    kind: 'fallback',
    intentId: null,
    text: expect.stringMatching(expectedText),
  });
});

test('echoes a phrase as the user typed it', async () => {
  expect(
    (await getLastReply('do you like Golden Harbour Canteen')).text,
  ).toContain('Golden Harbour Canteen');
});

test('echoes "my" as "your"', async () => {
  expect((await getLastReply('should I varnish my canoe')).text).toContain(
    'varnish your canoe',
  );
});

test.each([
  'can you varnish your canoe',
  'can you varnish a old canoe',
  'what is your opinion of shit canoe varnish',
])('echoes nothing from "%s"', async text => {
  expect((await getLastReply(text)).text).not.toContain('canoe');
});

test('gives a complete reply to any text', async () => {
  const word = fc.constantFrom(
    'constructor',
    '__proto__',
    '{name}',
    'my name is',
    'I like',
    'yes',
    'and you',
    '?',
    '$&',
  );
  const text = fc
    .array(fc.oneof(word, fc.string({ unit: 'grapheme' })))
    .map(words => words.join(' '));

  await fc.assert(
    fc.asyncProperty(
      fc.array(text, { minLength: 1, maxLength: 4 }),
      async texts => {
        expect((await getLastReply(...texts)).text).toMatch(/^[^{}]+$/);
      },
    ),
  );
});
