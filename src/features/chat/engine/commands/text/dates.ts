import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Turn } from '../../turn';
import { getPhraseExpression } from '../commandContent';
import { getTypedText, parseCommandText, removePhrase } from './commandText';
import { parseDatePhrase } from './datePhrases';
import { REPLY_LOCALE } from './formatting';

const PREPOSITION = '(?:due on|due by|due|on|by|before|for|from|at|until|till)';
/** In order of preference. A bare weekday inside a title, as in "buy Sunday paper", is not its date. */
const DATE_POSITIONS = [
  `(?:^| )((?:${PREPOSITION} )?(<date>)(?: (?:morning|afternoon|evening|night))?)(?: <time>| \\d\\S* ?[ap]m)?$`,
  `(?:^| )((?:due|on|by|before) (<date>))(?: |$)`,
  '(?:^| )((today|tonight|tomorrow|(?=next |this |in )<date>)) ',
];
/** After one of these, as in "last Friday", a phrase does not mean its usual date. */
const DATE_QUALIFIER = /\b(every|every other|each|last|past|of|after|since)$/;

export interface DatedText {
  phrase: string;
  /** Null when the phrase names no real date, such as "31 February". */
  date: Date | null;
  /** The rest of the text, as typed. */
  remainder: string;
}

export function extractDate(
  typedText: string,
  { content, now }: Turn,
): DatedText | undefined {
  const text = parseCommandText(typedText, content.lexicon);
  for (const template of DATE_POSITIONS) {
    const match = getPhraseExpression(template).exec(text.normalizedText);
    const [, wholePhrase, phrase] = match ?? [];
    const precedingText = text.normalizedText.slice(0, match?.index);
    if (wholePhrase && phrase && !DATE_QUALIFIER.test(precedingText)) {
      return {
        phrase,
        date: parseDatePhrase(phrase, now),
        remainder: getTypedText(removePhrase(wholePhrase, text)),
      };
    }
  }
  return undefined;
}

export function formatFullDate(date: Date, hasYear = true): string {
  return date
    .toLocaleDateString(REPLY_LOCALE, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: hasYear ? 'numeric' : undefined,
    })
    .replace(',', '');
}

/** Returns "today", "tomorrow" or text such as "Friday 15 January". */
export function formatDay(date: Date, now: Date): string {
  return (
    ['today', 'tomorrow'][differenceInCalendarDays(date, now)] ??
    formatFullDate(date, date.getFullYear() !== now.getFullYear())
  );
}
