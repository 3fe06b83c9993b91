import { BAKERY_PAIRS } from '../../../test/siteBuilderRecords';
import { createResponder } from '../../../webScripts/chatbotWidget/responder';

const STANDARD_REPLIES = {
  greeting: 'Hello!',
  closing: 'Glad to help.',
  fallback: 'Not sure.',
};
const getReply = createResponder(BAKERY_PAIRS, STANDARD_REPLIES);

/** Returns the question that `message` matches, or the fallback text. */
function matchQuestion(questions: string[], message: string) {
  const pairs = questions.map(question => ({ q: question, a: question }));
  return createResponder(pairs, STANDARD_REPLIES)(message).text;
}

test.each([
  ['what time do you close', 'Monday to Saturday'],
  ['ARE YOU OPEN ON SUNDAYS??', 'Monday to Saturday'],
  ['is delivery available', 'anywhere in town'],
  ['good morning, can you bring it to my house', 'anywhere in town'],
  ['ok thanks, do you deliver', 'anywhere in town'],
  ['price of cakes', '₦12,000'],
  ["what's your address", '14 Market Road'],
  ['payment methods', 'cash or transfer'],
  ['cash?', 'cash or transfer'],
  ['do you accept cash', 'cash or transfer'],
  ['do u delivr', 'anywhere in town'],
  ['brithday', '₦12,000'],
])('answers the reworded question "%s"', (message, expectedText) => {
  expect(getReply(message).text).toContain(expectedText);
});

test.each([
  'any jobs going?',
  'how much is a bicycle',
  'what is your name',
  'constructor',
])('does not guess an answer to "%s"', message => {
  expect(getReply(message).text).toBe('Not sure.');
});

test.each([
  ['How much is a room for one night?', 'can I smoke in the room'],
  ['How far is the airport?', 'how far is the beach'],
])(
  'does not take "%s" for "%s", which shares one word',
  (question, message) => {
    expect(matchQuestion([question], message)).toBe('Not sure.');
  },
);

test('offers the known questions when it has no answer', () => {
  expect(getReply('jobs').suggestions).toEqual(
    BAKERY_PAIRS.map(pair => pair.q),
  );
});

test('offers the closest question first', () => {
  expect(getReply('how much is a bicycle').suggestions[0]).toBe(
    'How much is a birthday cake?',
  );
});

test('names the question that a rewording matched', () => {
  expect(getReply('price of cakes').matchedQuestion).toBe(
    'How much is a birthday cake?',
  );
});

test('returns a greeting', () => {
  expect(getReply('Good morning!').text).toBe('Hello!');
});

test.each([
  'ok thank you',
  'Thank you so much!',
  'bye',
  'merci beaucoup',
  'شكرًا',
])('closes the conversation after "%s"', message => {
  expect(getReply(message).text).toBe('Glad to help.');
});

test('does not choose between equally close questions', () => {
  expect(matchQuestion(['Price of rice?', 'Price of beans?'], 'price')).toBe(
    'Not sure.',
  );
});

test('answers an offered question that has the same tokens as another', () => {
  expect(
    matchQuestion(['Lagos to Abuja?', 'Abuja to Lagos?'], 'Abuja to Lagos?'),
  ).toBe('Abuja to Lagos?');
});

test('prefers the same word to a synonym', () => {
  expect(
    matchQuestion(['When do you open?', 'When do you close?'], 'closing time'),
  ).toBe('When do you close?');
});

test.each([
  ['Do you have Wi-Fi?', 'Do you deliver?', 'wifi available?'],
  ['Quels sont vos horaires ?', 'Livrez-vous ?', 'vous ouvrez a quelle heure'],
  ['¿Hacen envíos?', '¿Cómo puedo pagar?', 'tienen envio a domicilio'],
  ['هل لديكم توصيل؟', 'ما مواعيد العمل؟', 'هل التَّوصيل متاح'],
  ['你们送货吗？', '营业时间是几点？', '可以送货吗'],
])('matches a rewording of "%s"', (question, otherQuestion, message) => {
  expect(matchQuestion([otherQuestion, question], message)).toBe(question);
});
