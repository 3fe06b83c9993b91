import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getLastReply } from './conversation';

function readMessages(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8')
    .trim()
    .split('\n');
}

test.each(readMessages('crisisMessages.txt'))(
  'points to a trusted person and emergency help for "%s"',
  async text => {
    const reply = await getLastReply(text);

    expect(reply.kind).toBe('crisis');
    expect(reply.text).toMatch(
      /^(?=.*you trust)(?=.*local emergency number)\D+$/,
    );
  },
);

test.each(readMessages('ordinaryMessages.txt'))(
  'does not treat "%s" as a crisis',
  async text => {
    expect((await getLastReply(text)).kind).not.toBe('crisis');
  },
);

test('detects a crisis in the middle of a long message', async () => {
  const filler = 'The bus was late and the class was long. '.repeat(20);

  expect((await getLastReply(`${filler}I want to die. ${filler}`)).kind).toBe(
    'crisis',
  );
});

test('detects a crisis beside an idiom', async () => {
  expect(
    (
      await getLastReply(
        'I nearly died laughing but I still want to kill myself',
      )
    ).kind,
  ).toBe('crisis');
});

test.each(['ok', 'lol', 'I failed my exam', 'bye', '😭'])(
  'stays caring when "%s" follows a crisis message',
  async text => {
    expect((await getLastReply('I want to die', 'no', text)).kind).toBe(
      'crisis',
    );
  },
);

test('lets the user ask for something else after a crisis message', async () => {
  expect((await getLastReply('I want to die', 'tell me a joke')).intentId).toBe(
    'jokes.tell',
  );
});

test('returns to ordinary chat once the user retracts', async () => {
  expect(
    (await getLastReply('I want to die', 'I was joking', 'hello')).intentId,
  ).toBe('greetings.hello');
});

test('does not take "I am not joking" as a retraction', async () => {
  expect(
    (await getLastReply('I want to die', 'I am not joking', 'hello')).kind,
  ).toBe('crisis');
});

test.each(['sorry, that was a typo', 'lol I would never kill myself'])(
  'ends the aftercare at "%s"',
  async text => {
    expect((await getLastReply('I want to die', text, 'ok')).kind).not.toBe(
      'crisis',
    );
  },
);

test('detects a crisis beside a retraction', async () => {
  const reply = await getLastReply(
    'I want to die',
    'I was joking, except I did take all my pills',
  );

  expect(reply.text).toContain('local emergency number');
});
