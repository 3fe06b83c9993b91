import { getLastReply, startConversation } from './conversation';

const UNKNOWN_NAME_TEXT =
  "You haven't told me your name, and you never have to. You're anonymous here.";
const SMALL_TALK = ['tell me a joke', 'who are you', 'how old are you'];

test.each([
  ['my name is tunde', 'Tunde'],
  ["Hi, I'm Xolani", 'Xolani'],
  ['call me Grace', 'Grace'],
  ['my name na Emeka', 'Emeka'],
  ['Myself Rakesh', 'Rakesh'],
  ['My name is João and I am tired', 'João'],
])('remembers the name in "%s"', async (text, expectedName) => {
  expect((await getLastReply(text, "what's my name")).text).toBe(
    `You're ${expectedName}. I wouldn't forget that.`,
  );
});

test.each([
  'I am tired',
  'I am Tired',
  'I am Hungyr',
  "I'm Nigerian",
  'call me later',
  'my name is not important',
  "my dog's name is Rex",
])('sets no name for "%s"', async text => {
  expect((await getLastReply(text, "what's my name")).text).toBe(
    UNKNOWN_NAME_TEXT,
  );
});

test('forgets the name on request', async () => {
  expect(
    (await getLastReply('my name is Ada', 'forget my name', "what's my name"))
      .text,
  ).toBe(UNKNOWN_NAME_TEXT);
});

test('keeps no memory between conversations', async () => {
  await getLastReply('my name is Ada');

  expect((await getLastReply("what's my name")).text).toBe(UNKNOWN_NAME_TEXT);
});

test('lists the likes that the user has not taken back', async () => {
  const reply = await getLastReply(
    'I like chess',
    'I love mangoes',
    'I enjoy tennis',
    "I don't like chess",
    'what do I like',
  );

  expect(reply.text).toBe('You told me you like mangoes and tennis.');
});

test('recalls the day of an exam relative to today', async () => {
  const conversation = startConversation();
  await conversation.sendMessages('I have a maths exam on Friday');
  conversation.setNow(new Date(2027, 0, 7, 9));

  expect((await conversation.sendMessages('when is my exam')).text).toBe(
    'From what you told me, tomorrow.',
  );
});

test('wishes the user well for a coming exam at goodbye', async () => {
  expect(
    (await getLastReply('my exam is on Friday', ...SMALL_TALK, 'bye')).text,
  ).toMatch(/with your exam on Friday!$/);
});

test('asks how an exam went once its day has passed', async () => {
  const conversation = startConversation();
  await conversation.sendMessages('I have an exam on Friday');
  conversation.setNow(new Date(2027, 0, 9, 9));

  expect((await conversation.sendMessages('hello')).text).toMatch(
    /how did your exam go\?$/,
  );
});

test('brings up a like in a lull', async () => {
  expect(
    (await getLastReply('I like chess', ...SMALL_TALK, 'hmm')).text,
  ).toContain('You told me you like chess.');
});

test('brings up a like only once', async () => {
  expect(
    (
      await getLastReply(
        'I like chess',
        ...SMALL_TALK,
        'hmm',
        ...SMALL_TALK,
        'hmm',
      )
    ).text,
  ).not.toContain('chess');
});

test('keeps only the 30 newest facts', async () => {
  const conversation = startConversation();

  await conversation.sendMessages(
    ...Array.from({ length: 35 }, (_, index) => `I like route ${index}`),
  );

  expect(conversation.getState().facts.map(({ value }) => value)).toEqual(
    Array.from({ length: 30 }, (_, index) => `route ${index + 5}`),
  );
});

test('remembers a name that is given in passing', async () => {
  const reply = await getLastReply('my name is Tunde btw', 'what is my name');

  expect(reply.text).toContain('Tunde');
});
