import { getLastReply } from './conversation';

test.each([
  ['I was wondering whether you are imaginary', 'identity.real'],
  ['a cuddle would be lovely', 'friendship.hug'],
  ['nobody is more cheerful than me', 'feelings.happy'],
  ['I reckon that you are tedious, bot', 'rudeness.boring'],
])('matches the plain wording of "%s"', async (text, expectedIntentId) => {
  expect((await getLastReply(text)).intentId).toBe(expectedIntentId);
});

test('keeps a negation when it rewrites a clause', async () => {
  const reply = await getLastReply('I must say that I am not happy');

  expect(reply.intentId).toBe('feelings.notHappy');
});
