import { getLastReply } from './conversation';

test.each([
  ['have you ever been to Timbuktu?', 'Timbuktu'],
  ["I'm so worried about my pottery kiln", 'your pottery kiln'],
  ['i used to keep bees', 'keep bees'],
])('answers "%s" with the phrase that it names', async (text, phrase) => {
  expect(await getLastReply(text)).toMatchObject({
    kind: 'intent',
    text: expect.stringContaining(phrase),
  });
});

test('gives an unlisted wording to the intent that a rule names', async () => {
  expect((await getLastReply('you absolute nitwit')).intentId).toBe(
    'rudeness.stupid',
  );
});

test('prefers a pattern to a wildcard rule', async () => {
  expect((await getLastReply('do you like tea')).intentId).toBe(
    'preferences.drink',
  );
});

test('admits that a joke is not on the requested subject', async () => {
  expect(await getLastReply('tell me a joke about bassoons')).toMatchObject({
    intentId: 'jokes.tell',
    text: expect.stringMatching(/^I've no joke about bassoons/),
  });
});

test('answers the event rather than the mood', async () => {
  expect((await getLastReply("I'm so sad. My rabbit died.")).intentId).toBe(
    'grief.pet',
  );
});
