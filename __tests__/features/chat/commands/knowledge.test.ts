import { getCommandContent } from '../../../../src/features/chat/engine/commands/commandContent';
import { COMMANDS } from '../../../../src/features/chat/engine/commands/commandList';
import { parseDatePhrase } from '../../../../src/features/chat/engine/commands/text/datePhrases';
import { getCalendarDate } from '../../../../src/utils/calendarDate';
import {
  getCommandReply,
  startCommandChat,
} from '../../../../test/chatCommands';

test.each([
  [['12x14'], '168'],
  [['what is 15% of 2000'], '300'],
  [['20% off 5,000'], '4,000'],
  [['2000 + 7.5%'], '2,150'],
  [['45 out of 60 as a percentage'], '75%'],
  [['one hundred and fifty times three'], '450'],
  [['10 divided by 1/2'], ' 20.'],
  [['1/2 ÷ 1/4'], ' 2.'],
  [['1 1/2 + 2'], '3.5'],
  [['2/3 squared'], '0.444444'],
  [['sqrt(9+16)'], ' 5.'],
  [['2000 x 3 - 10%'], '5,400'],
  [['100 + 10% + 5%'], '115.5'],
  [['10% + 5%'], '0.15'],
  [['percentage increase from 200 to 250'], '25%'],
  [['0.1+0.2'], ' 0.3.'],
  [['whats 10/3'], 'about 3.333333'],
  [['5 + 5', 'times 3'], '30'],
  [['what is 10/0'], 'no answer'],
  [['5 km in miles'], 'about 3.107 miles'],
  [['convert 100 f to celsius'], '37.78 °C'],
  [['5 feet 6 inches in cm'], '167.64 centimetres'],
  [["5'7 in cm"], '170.18 centimetres'],
  [['how many months in 3 years'], 'is 36 months'],
  [['how many ounces in a cup'], '8 US fluid ounces'],
  [['5kg to metres'], 'different things'],
  [['wat is d time'], '3:00'],
  [["what's the date"], 'Tuesday 5 January 2027'],
  [["what's tomorrow's date"], 'Wednesday 6 January 2027'],
  [['how many days until christmas'], '354 days'],
  [['what day was christmas'], 'Friday 25 December 2026'],
  [['what was the date last tuesday'], '29 December 2026'],
  [['how many days since 1 january'], '4 days ago'],
  [['capital of ghana', 'and kenya?'], 'Nairobi'],
  [['capital of niger'], 'Niamey'],
  [['capital of korea', 'south'], 'Seoul'],
  [['what is the capital of africa'], "can't find"],
  [['what money does japan use'], 'Japanese Yen'],
  [['what does ephemeral mean'], 'lasting a very short time'],
  [['define serendipity'], 'good luck'],
  [['what is a chloroplast'], 'chlorophyll'],
  [['what does criteria mean'], '“criterion” means'],
  [['what is a bear'], 'mammals'],
  [['define neccessary'], 'If you mean “necessary”'],
  [['difference between revenue and profit'], 'Profit: the excess'],
  [['define zxqv'], "isn't in my pocket dictionary"],
  [['John 3:16'], 'For God so loved the world'],
  [['what does 1 cor 13:4 say'], 'Love is patient'],
  [['quran 2:255'], 'There is no deity save Him'],
  [['job 2'], 'Do you mean Job 2 in the Bible?'],
  [['job 2', 'yes'], 'Job 2 begins'],
  [['john 99:1'], 'no such chapter and verse'],
  [['a verse about patience'], "the Bible or the Qur'an?"],
  [['a verse about patience', 'quran'], 'Al-Baqara 2:153'],
  [['a verse about patience', 'quran', 'another one'], '3:200'],
  [['a verse about patience', "I'm a muslim", 'verse on hope'], '39:53'],
  [['tell me a story about a spider'], 'Anansi'],
  [['i need motivation for my exams'], 'The Morning After the Results'],
])('%j is answered with "%s"', async (texts, expectedText) => {
  expect((await getCommandReply(...texts)).text).toContain(expectedText);
});

test('links a key term to its lesson', async () => {
  const { cards } = await getCommandReply('what is a primary key');

  expect(cards).toMatchObject([
    { type: 'lesson', title: 'Tables, rows and columns' },
  ]);
});

test('scores a round of five questions', async () => {
  const chat = await startCommandChat();
  const [first, second, third] =
    chat.tools.courses.listQuizQuestions('marketing');

  const reply = await chat.sendMessages(
    'quiz me on marketing',
    'abcd'[first.correctIndex],
    second.options[second.correctIndex],
    `I think it's ${'BCDA'[third.correctIndex]}`,
    'idk',
    'skip',
  );

  expect(reply.text).toContain('2 out of 5');
});

test('lets the user leave a quiz for another subject', async () => {
  const reply = await getCommandReply('quiz me on marketing', 'tell me a joke');

  expect(reply.intentId).toBe('jokes.tell');
});

test.each([
  ['this tuesday', '2027-01-05'],
  ['tuesday', '2027-01-12'],
  ['next week wednesday', '2027-01-13'],
  ['friday next week', '2027-01-15'],
  ['this weekend', '2027-01-09'],
  ['next weekend', '2027-01-16'],
  ['next week', '2027-01-12'],
  ['the day after tomorrow', '2027-01-07'],
  ['in two weeks time', '2027-01-19'],
  ['a month from now', '2027-02-05'],
  ['3 days ago', '2027-01-02'],
  ['end of the month', '2027-01-31'],
  ['the 2nd', '2027-02-02'],
  ['friday 15th jan', '2027-01-15'],
  ['january 1', '2028-01-01'],
  ['29 february', '2028-02-29'],
  ['1 october 1960', '1960-10-01'],
  ['3/4/27', '2027-04-03'],
  ['2027-02-03', '2027-02-03'],
  ['15-01-2027', '2027-01-15'],
  ['the 31st of next month', null],
  ['12/25', null],
  ['in 99999999999 days', null],
])('on Tuesday 5 January 2027, "%s" is %s', (phrase, expectedDate) => {
  const date = parseDatePhrase(phrase, new Date(2027, 0, 5, 15));

  expect(date && getCalendarDate(date)).toBe(expectedDate);
});

test('has patterns for exactly the handlers of the commands', () => {
  const handlerIds = Object.entries(COMMANDS).flatMap(
    ([commandName, { handlers }]) =>
      Object.keys(handlers).map(handlerName => `${commandName}.${handlerName}`),
  );

  const patternIds = getCommandContent().patterns.map(
    ({ commandName, handlerName }) => `${commandName}.${handlerName}`,
  );

  expect(new Set(patternIds)).toEqual(new Set(handlerIds));
});
