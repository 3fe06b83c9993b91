import { createConversationState } from '../../../../src/features/chat/engine';
import { getLastReply, startConversation } from './conversation';

const TASTE_QUESTION = 'do you like origami cranes';

test.each([
  ['yes', 'I thought you might. What do you like most about it?'],
  ['yeah, I do', 'I thought you might. What do you like most about it?'],
  ['not really', "Fair enough. What's more your kind of thing?"],
  ['idk', 'Still making up your mind, then. So am I.'],
])(
  'reads "%s" as an answer to its last question',
  async (answer, expectedText) => {
    expect((await getLastReply(TASTE_QUESTION, answer)).text).toBe(
      expectedText,
    );
  },
);

test('follows a topic for three turns', async () => {
  expect((await getLastReply(TASTE_QUESTION, 'yes', 'the folding')).text).toBe(
    'You make a good case. I can see the appeal.',
  );
});

test.each([
  ['tell me a joke', 'jokes.tell'],
  ['bye', 'farewells.goodbye'],
  ['I failed my exam', 'exams.failed'],
])('leaves a topic for "%s"', async (text, expectedIntentId) => {
  expect((await getLastReply(TASTE_QUESTION, 'yes', text)).intentId).toBe(
    expectedIntentId,
  );
});

test('does not take "good night" as the answer "good"', async () => {
  expect((await getLastReply('hello', 'good night')).intentId).toBe(
    'farewells.goodNight',
  );
});

test.each([
  ['why', 'answers.why'],
  ['and you?', 'answers.andYou'],
])(
  'answers "%s" after a question that has no follow-up for it',
  async (text, expectedIntentId) => {
    expect((await getLastReply(TASTE_QUESTION, text)).intentId).toBe(
      expectedIntentId,
    );
  },
);

test('tells another joke for "another one", even after a laugh', async () => {
  expect(
    (await getLastReply('tell me a joke', 'haha', 'another one')).intentId,
  ).toBe('jokes.tell');
});

test("uses all of an intent's replies before repeating one", async () => {
  const { replySets } = require('../../../../src/generated/chat/content.json');
  const jokes = replySets
    .find(({ id }) => id === 'jokes.tell')
    .replies.map(({ text }) => text);
  const conversation = startConversation();

  const texts = [];
  while (texts.length < jokes.length) {
    texts.push((await conversation.sendMessages('tell me a joke')).text);
  }

  expect(texts.sort()).toEqual(jokes.sort());
});

test('remarks on a question asked twice in a row', async () => {
  expect((await getLastReply('who are you', 'Who are you?')).text).toMatch(
    /^You've asked twice/,
  );
});

test('asks for other words when a message comes a third time', async () => {
  expect(
    (await getLastReply('who are you', 'who are you', 'who are you')).text,
  ).toMatch(/say it another way\?$/);
});

test.each([
  [8, 'greetings.goodMorning'],
  [19, 'clock.lateGoodMorning'],
])(
  'answers "good morning" at hour %i with %s',
  async (hour, expectedIntentId) => {
    const conversation = startConversation();
    conversation.setNow(new Date(2027, 0, 5, hour));

    expect((await conversation.sendMessages('good morning')).intentId).toBe(
      expectedIntentId,
    );
  },
);

test.each(['yes', 'another one'])(
  'answers "%s" when the stored state names content that is gone',
  async text => {
    const conversation = startConversation({
      ...createConversationState(),
      lastReply: { kind: 'intent', replySetId: 'removed.intent', hash: 1 },
      lastRepeatable: { intentId: 'removed.intent', turnIndex: 0 },
    });

    expect((await conversation.sendMessages(text)).intentId).toMatch(
      /^reactions\./,
    );
  },
);

test('answers a short sentence by its own intent, not by the catch-all follow-up', async () => {
  const reply = await getLastReply('I am not happy', 'my girlfriend left me');

  expect(reply.intentId).toBe('love.breakup');
});

test('advises on the problem that the user has told', async () => {
  const reply = await getLastReply(
    'my girlfriend left me',
    'why',
    'what should I do',
  );

  expect(reply.intentId).toBe('answers.advice.heartache');
});

test('asks for the problem when advice is requested without one', async () => {
  expect((await getLastReply('hello', 'what should I do')).intentId).toBe(
    'advice.general',
  );
});

test('does not take the "you" of an insult for "and you?"', async () => {
  const expectedReply = await getLastReply('Zip it');

  expect((await getLastReply('Zip it, you')).text).toBe(expectedReply.text);
});

test('does not answer "thanks for asking" as thanks', async () => {
  const expectedReply = await getLastReply('I failed my test');

  expect((await getLastReply('Thanks for asking. I failed my test')).text).toBe(
    expectedReply.text,
  );
});

test('does not echo a sentence as if it were a short answer', async () => {
  const reply = await getLastReply(
    'what is your favourite spoon',
    'goat chew the spoon',
  );

  expect(reply.text).not.toMatch(/goat/i);
});

test('keeps a one-word answer from a loosely matching intent', async () => {
  const reply = await getLastReply('I am at the library', 'chemistry');

  expect(reply.text).toMatch(/^Chemistry, /);
});

test('does not give a cheerful follow-up to bad news', async () => {
  const reply = await getLastReply(
    'what is your favourite movie',
    'the kiln got damaged overnight',
  );

  expect(reply.text).toMatch(/sorry/);
});
