import { loadChatContent } from '../../../../src/features/chat/engine/chatContent';
import { matchIntents } from '../../../../src/features/chat/engine/matching/matchIntents';
import { repairTypos } from '../../../../src/features/chat/engine/text/typoRepair';
import { getLastReply } from './conversation';

const { intentIndex, lexicon } = loadChatContent(
  require('../../../../src/generated/chat/content.json'),
);

test('scores an exact pattern 1', () => {
  const [match] = matchIntents(['how', 'are', 'you'], intentIndex);

  expect([match.intent.id, match.score]).toEqual(['greetings.howAreYou', 1]);
});

test('scores a partial overlap between 0.5 and 1', () => {
  const [match] = matchIntents(
    'tell me a joke captain'.split(' '),
    intentIndex,
  );

  expect(match.score).toBeGreaterThanOrEqual(0.5);
  expect(match.score).toBeLessThan(1);
});

test('matches nothing when the overlap is below 0.5', () => {
  expect(
    matchIntents('the turbine housing needs a gasket'.split(' '), intentIndex),
  ).toEqual([]);
});

test.each([
  ['HELLO!!!', 'greetings.hello'],
  ['hellooooo', 'greetings.hello'],
  ['wat is ur name', 'identity.name'],
  ['What’s your name?', 'identity.name'],
  ['tell me a jkoe', 'jokes.tell'],
  ["I'm honestly totally knackered", 'feelings.tired'],
])('matches "%s" to %s', async (text, expectedIntentId) => {
  expect((await getLastReply(text)).intentId).toBe(expectedIntentId);
});

test.each(['mourning', 'bread', 'jolt', 'tiled'])(
  'does not repair the English word "%s"',
  word => {
    expect(repairTypos([word], lexicon)).toEqual([word]);
  },
);

test.each([
  ['I am not happy', 'feelings.notHappy'],
  ["I'm really not feeling joyful", 'feelings.notHappy'],
  ["I don't think I am happy", 'feelings.notHappy'],
  ['I am not sad', 'feelings.notUpset'],
  ["why don't you tell me a joke", 'jokes.tell'],
])('reads the negation in "%s"', async (text, expectedIntentId) => {
  expect((await getLastReply(text)).intentId).toBe(expectedIntentId);
});

test('does not answer a statement about the user as one about Mynah', async () => {
  expect((await getLastReply('i own a robot')).intentId).not.toBe(
    'identity.robot',
  );
});

test('passes over an intent that lacks a keyword of the message', async () => {
  expect((await getLastReply('i have a big nose')).intentId).not.toBe(
    'health.cold',
  );
});

test('matches a pattern that is followed by details', async () => {
  const reply = await getLastReply('i have a headache from the welding noise');

  expect(reply.intentId).toBe('health.headache');
});

test('returns the greeting of a two-part message and answers its request', async () => {
  const reply = await getLastReply('hi, can you help me study?');

  expect(reply).toMatchObject({
    intentId: 'exams.helpStudy',
    text: expect.stringMatching(/^Hi! /),
  });
});

test('answers both questions of a two-part message', async () => {
  const reply = await getLastReply("What's your name? How old are you?");

  expect(reply).toMatchObject({
    intentId: 'identity.age',
    text: expect.stringContaining('Mynah'),
  });
});
