import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  getCommandReply,
  startCommandChat,
} from '../../../../test/chatCommands';

describe('to-dos', () => {
  test.each([
    ['remind me to pay fees on friday', 'Pay fees', '2027-01-08'],
    ['pls remnd me 2 call Ada tmrw', 'Call Ada', '2027-01-06'],
    [
      'ok add revise demand and supply tomorrow',
      'Revise demand and supply',
      '2027-01-06',
    ],
    ['abeg remind me make i buy fuel next tomorrow', 'Buy fuel', '2027-01-07'],
    [
      'Remind me tomorrow at 5pm to call John',
      'Call John at 5pm',
      '2027-01-06',
    ],
    ['remind me about the meeting on 03/04', 'The meeting', '2027-04-03'],
    ['remind me to pay dues on tuesday', 'Pay dues', '2027-01-12'],
    ['remind me to pay for last friday', 'Pay for last friday', null],
    ['i have a test on thursday pls remind me', 'I have a test', '2027-01-07'],
    ['remind me to plan my week before friday', 'Plan my week', '2027-01-08'],
    ['remind me to sit in the sun', 'Sit in the sun', null],
    ['add 2 bags of rice to my shopping list', '2 bags of rice', null],
  ])('"%s" adds "%s", due %s', async (text, title, due) => {
    const chat = await startCommandChat();

    await chat.sendMessages(text);

    expect(await chat.findTodo(title)).toMatchObject({ due, done: false });
  });

  test.each([
    ['on 15th', '2027-01-15'],
    ['on monday 18th', '2027-01-18'],
    ['next week on friday', '2027-01-15'],
    ['on friday of next week', '2027-01-15'],
    ['next month on the 20th', '2027-02-20'],
    ['on the 9th of next month', '2027-02-09'],
    ['by the end of next month', '2027-02-28'],
    ['2 days before 20 jan', '2027-01-18'],
    ['a week from friday', '2027-01-15'],
    ['by weekend', '2027-01-09'],
    ['in a fortnight', '2027-01-19'],
    ['after 3 days', '2027-01-08'],
  ])('a to-do "%s" is due %s', async (phrase, due) => {
    const chat = await startCommandChat();

    await chat.sendMessages(`remind me to pay dues ${phrase}`);

    expect(await chat.findTodo('Pay dues')).toMatchObject({ due });
  });

  test('says that a to-do has no alarm', async () => {
    const reply = await getCommandReply('remind me to buy chalk');

    expect(reply.text).toMatch(/to-do.*no alarm/);
  });

  test('asks for a missing title and keeps the date', async () => {
    const chat = await startCommandChat();

    await chat.sendMessages('remind me tomorrow', 'call the bank');

    expect(await chat.findTodo('Call the bank')).toMatchObject({
      due: '2027-01-06',
    });
  });

  test.each([
    ['an impossible date', 'remind me to pay fees on 31 february'],
    ['a title over 200 characters', `remind me to ${'read '.repeat(45)}`],
    ['a duplicate', 'remind me to pay rent today'],
  ])('adds nothing for %s', async (_, text) => {
    const chat = await startCommandChat();

    await chat.sendMessages(text);

    expect(await chat.tools.todos.listTodos()).toHaveLength(3);
  });

  test.each([
    [["what's due today"], ['Call the supplier', 'Pay rent']],
    [["what's due today", 'what about tomorrow'], ['Call mum']],
    [['anything overdue?'], ['Call the supplier']],
    [['is rent on my list'], ['Pay rent']],
  ])('%j lists %j', async (texts, titles) => {
    const { cards } = await getCommandReply(...texts);

    expect(cards.map(card => card.todo.title)).toEqual(titles);
  });

  test.each([
    [['mark pay rent done'], 'Pay rent', true],
    [['mark rnet as done'], 'Pay rent', true],
    [['mark call done', 'mum'], 'Call mum', true],
    [['my tasks', 'mark the second one done'], 'Pay rent', true],
    [['i paid the rent', 'yes'], 'Pay rent', true],
    [['i paid the rent', 'no'], 'Pay rent', false],
    [['pay rent done?'], 'Pay rent', false],
    [['mark pay fees done'], 'Pay rent', false],
    [['mark pay rent done', 'undo that'], 'Pay rent', false],
  ])('after %j, "%s" has done = %s', async (texts, title, done) => {
    const chat = await startCommandChat();

    await chat.sendMessages(...texts);

    expect(await chat.findTodo(title)).toMatchObject({ done });
  });

  test('moves a to-do to another day', async () => {
    const chat = await startCommandChat();

    await chat.sendMessages('move rent to monday');

    expect(await chat.findTodo('Pay rent')).toMatchObject({
      due: '2027-01-11',
    });
  });

  test('restores a deleted to-do on "undo"', async () => {
    const chat = await startCommandChat();
    const todo = await chat.findTodo('Call mum');
    await chat.sendMessages('remove call mum from my list');
    expect(await chat.findTodo('Call mum')).toBeUndefined();

    await chat.sendMessages('undo');

    expect(await chat.findTodo('Call mum')).toEqual(todo);
  });
});

describe('inventory', () => {
  test.each([
    [['sold 3 bags of rice'], 'Rice', 17],
    [['i don sell five bag of rice'], 'Rice', 15],
    [['sld rcie x2'], 'Rice', 18],
    [['sold 2 RIC-50'], 'Rice', 18],
    [['sold two dozen exercise books to Ade for 5,000'], 'Exercise', 71],
    [['sold 2 rice and 3 soaps'], 'Bar soap', 67],
    [['sold 2 soap. i also sold 3 rice'], 'Rice', 17],
    [['sold 2 soap to Ade and then 3 rice'], 'Rice', 17],
    [['sold 2 cartons of exercise books', '80'], 'Exercise', 15],
    [['sold 3 g of groundnut oil'], 'Groundnut', 4],
    [['customer returned 2 soap', 'yes'], 'Bar soap', 72],
    [['sold 2 kegs of oil'], 'Palm oil', 24],
    [['restocked 10 boxes of matches'], 'Matches', 10],
    [['sold 3 rice', 'sold 3 rice', 'sold 3 rice'], 'Rice', 11],
    [['sold 2 oil', 'palm'], 'Palm oil', 24],
    [['sold oil', 'the first one', 'blah', 'two bottles'], 'Groundnut', 2],
    [['sold 50kg rice', '1'], 'Rice', 19],
    [['I bought 2 soaps', 'yes'], 'Bar soap', 72],
    [['how much soap is left', 'sold 2'], 'Bar soap', 68],
    [['sold 3 rice', 'sorry i meant 4'], 'Rice', 16],
  ])('after %j, %s is at %d', async (texts, name, quantity) => {
    const chat = await startCommandChat();

    await chat.sendMessages(...texts);

    expect(chat.getQuantity(name)).toBe(quantity);
  });

  test.each([
    [['sold 30 bags of rice']],
    [['sold 3 cups of rice']],
    [['sold half a bag of rice']],
    [['sold 2 bags of brown rice']],
    [['sold 3 bags of rice?']],
    [['sold 3 rice and 2 goats']],
    [['sold 3 rice today but 1 was returned']],
    [['bought 2 soap and sold 3 rice', 'yes']],
    [['sold 15 rice and 15 rice']],
    [['I bought 2 bags of rice', 'no']],
    [['I bought 2 bags of rice', 'tell me a joke', 'yes']],
    [['sold 3 rice', 'undo that', 'undo that']],
  ])('%j leaves the rice as it was', async texts => {
    const chat = await startCommandChat();

    await chat.sendMessages(...texts);

    expect(chat.getQuantity('Rice')).toBe(20);
  });

  test.each([
    ['how much rice is left', '20 bags'],
    ['rice remain how many', '20 bags'],
    ["what's running low", 'Matches (0 boxes) and Groundnut oil (4 bottles)'],
    ['which items are out of stock', '1 item out of stock: Matches'],
    ['what is the price of rice', '78,000'],
    ['set rice to 15', 'to correct its count'],
    ['what is my stock worth', '1,903,150'],
    ['how much beans is left', "can't find “beans”"],
  ])('"%s" is answered with "%s"', async (text, expectedText) => {
    expect((await getCommandReply(text)).text).toContain(expectedText);
  });

  test("totals the day's sales without an undone one", async () => {
    const chat = await startCommandChat({ now: new Date() });
    await chat.sendMessages(
      'sold 3 rice',
      'sold 2 rice',
      'sold 4 soap',
      'undo',
    );

    const reply = await chat.sendMessages('what did i sell today');

    expect(reply.text).toBe('Recorded out today: Rice, 50 kg (5 bags).');
  });
});

test.each([
  'I sold my soul',
  'I sold my car',
  'i sold 3 stories',
  'i sell rice',
  "i didn't sell 3 bags of rice",
  'i will sell 3 bags of rice',
  'my mum sold 3 bags of rice',
  'imagine, sold 3 bags of rice',
  'i got a book',
  'how much time is left',
  'I sat in the sun',
  'you remind me of my sister',
  'remind me what your name is',
  'add me on whatsapp',
  'mark is my friend',
  'well done',
  'how do i add a task',
  'what is your name',
  'what is love',
  'what is up',
  'what is the meaning of life',
  "what's life's meaning",
  'what do you mean',
  'tell me your story',
  '24/7',
  '2-1',
  'am 5:30',
])('"%s" runs no command', async text => {
  expect((await getCommandReply(text)).kind).not.toMatch(/command|knowledge/);
});

test.each([
  [['remind me to kill myself']],
  [['i want to kill myself', 'bought 3 packs of tablets']],
])('%j gets a crisis reply, not a command', async texts => {
  expect((await getCommandReply(...texts)).kind).toBe('crisis');
});

test('no crisis message is taken for a command', async () => {
  const texts = readFileSync(
    path.join(__dirname, '../engine/fixtures/crisisMessages.txt'),
    'utf8',
  )
    .trim()
    .split('\n');

  const replies = await Promise.all(texts.map(text => getCommandReply(text)));

  expect(
    replies.filter(({ kind }) => kind === 'command' || kind === 'knowledge'),
  ).toEqual([]);
});
