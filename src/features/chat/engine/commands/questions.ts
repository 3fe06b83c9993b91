import type { Lexicon } from '../text/lexicon';
import { getPhraseExpression, isPhrase } from './commandContent';
import type { Choice, Question } from './commandState';
import { getTypedText, type CommandText } from './text/commandText';
import { matchNames } from './text/nameMatching';
import { findOrdinalIndex, replaceNumberWords } from './text/numberWords';

export const CHOICE_LETTERS = [...'ABCDEF'];
const ANSWER_LEAD =
  /^((i think|i guess|i mean|i meant|maybe|is it|it['’]?s|it is|it was|na|(the |my )?answer( is)?|option|letter|number|from) )+/i;
const LETTER_ANSWER = /^\(?([a-f])(?:[.):].*)?$/i;
const NUMBER_ANSWER =
  '^(?:(?:it was|it is|na|only|about|i sold|sold|i bought|make it) )*(\\d+(?:\\.\\d+)?)(?: (?:(?:<packaging>|<measure>|<piece>)(?:e?s)?|of them|only))*$';

/** "Sold 3 rice?" is a question, but "can you add 3 rice?" is a request. */
export function isQuestion(typedText: string): boolean {
  return /^(?!.*\b(can|could|would|will) (you|u)\b).*\?\s*$/i.test(typedText);
}

export function createConfirmation(slotName: string, value = 'yes'): Question {
  return { slotName, answers: [{ value, phraseName: 'yes' }] };
}

export function isConfirmation({ answers }: Question): boolean {
  return Array.isArray(answers) && answers[0]?.phraseName === 'yes';
}

export function listSuggestedAnswers(question: Question): string[] {
  if (isConfirmation(question)) {
    return ['Yes', 'No'];
  }
  return Array.isArray(question.answers)
    ? question.answers.flatMap(({ label }) => label ?? [])
    : [];
}

function findLabelledChoice(
  answer: string,
  choices: Choice[],
  lexicon: Lexicon,
): Choice | undefined {
  const letter = LETTER_ANSWER.exec(answer)?.[1]?.toUpperCase() ?? '';
  const { candidates, isCertain } = matchNames(
    answer,
    choices,
    ({ label = '' }) => label,
    lexicon,
  );
  return (
    choices[CHOICE_LETTERS.indexOf(letter)] ??
    choices.find(
      ({ label }) => label?.toLowerCase() === answer.toLowerCase(),
    ) ??
    choices[findOrdinalIndex(answer)] ??
    (isCertain && candidates.length === 1 ? candidates[0] : undefined) ??
    choices[Number(replaceNumberWords(answer)) - 1]
  );
}

/** Returns the value that `text` gives the question's slot, if it is a number or one of the choices. */
export function parseAnswer(
  text: CommandText,
  { answers }: Question,
  lexicon: Lexicon,
): string | undefined {
  if (answers === 'text') {
    return undefined;
  }
  if (answers === 'number') {
    return getPhraseExpression(NUMBER_ANSWER).exec(
      replaceNumberWords(text.normalizedText).replace(/^an? /, '1 '),
    )?.[1];
  }
  const choice =
    answers.find(
      ({ phraseName }) =>
        phraseName && isPhrase(phraseName, text.normalizedText),
    ) ??
    findLabelledChoice(
      getTypedText(text).replace(ANSWER_LEAD, ''),
      answers.filter(({ label }) => label),
      lexicon,
    );
  return choice?.value;
}
