import type { ChatContent } from './chatContent';
import { matchIntents } from './matching/matchIntents';
import {
  CLAUSE_SEPARATOR,
  matchFirstRule,
  splitAfterRules,
} from './matching/rules';
import { normalizeText, splitWords } from './text/normalization';
import { repairTypos } from './text/typoRepair';

const CLAUSE_PUNCTUATION = /[!?;\n]|[.,](?!\d)| - /;
/** A longer message is read by its first and last clauses, to bound the time. */
const MAX_CLAUSE_COUNT = 6;
const MAX_CLAUSE_WORD_COUNT = 40;

/** All text but `typedText` is normalised: lowercase words and single spaces. */
export interface Message {
  typedText: string;
  words: string[];
  /** The whole message, with `CLAUSE_SEPARATOR` in place of punctuation. */
  fullText: string;
  /** The clauses before typo repair, which could alter a name. */
  unrepairedClauses: string[];
  /** The clauses that carry the point of the message. */
  clauses: string[];
  /** `clauses` as one text. */
  body: string;
  /** The rule IDs of the other clauses, such as a greeting or "and you?". */
  asideIds: string[];
}

function limitClauses(clauses: string[]): string[] {
  const half = MAX_CLAUSE_COUNT / 2;
  return clauses
    .filter((_, index) => index < half || index >= clauses.length - half)
    .map(clause => clause.split(' ', MAX_CLAUSE_WORD_COUNT).join(' '));
}

function splitClauses(text: string, { rules }: ChatContent): string[] {
  return limitClauses(
    limitClauses(text.split(CLAUSE_SEPARATOR)).flatMap(clause =>
      splitAfterRules(rules.clauseBreaks, clause),
    ),
  );
}

function separateAsides(
  texts: string[],
  { rules }: ChatContent,
): Pick<Message, 'clauses' | 'asideIds'> {
  const clauses = texts.map(text => ({
    text,
    asideId: matchFirstRule(rules.asides, text)?.rule.id,
  }));
  // A message of asides alone ("fine thanks, and you?") has them as its point.
  const mainClauses =
    [
      clauses.filter(({ asideId }) => !asideId),
      clauses.filter(
        ({ asideId }) =>
          asideId !== 'asides.andYou' && asideId !== 'asides.filler',
      ),
    ].find(candidates => candidates.length > 0) ?? clauses.slice(-1);
  return {
    clauses: mainClauses.map(({ text }) => text),
    asideIds: clauses
      .filter(clause => !mainClauses.includes(clause))
      .flatMap(({ asideId }) => asideId ?? []),
  };
}

function isExactPattern(
  words: string[],
  { intentIndex }: ChatContent,
): boolean {
  return (
    words.length <= MAX_CLAUSE_WORD_COUNT &&
    matchIntents(words, intentIndex)[0]?.score === 1
  );
}

export function parseMessage(typedText: string, content: ChatContent): Message {
  const { lexicon } = content;
  const unrepairedText = typedText
    .split(CLAUSE_PUNCTUATION)
    .map(clause => normalizeText(clause, lexicon.spellings).join(' '))
    .filter(Boolean)
    .join(CLAUSE_SEPARATOR);
  const fullText = repairTypos(unrepairedText.split(' '), lexicon).join(' ');
  const words = splitWords(fullText);
  const allClauses = splitClauses(fullText, content);
  const isIndivisible = allClauses.length > 1 && isExactPattern(words, content);
  const { clauses, asideIds } = separateAsides(
    isIndivisible ? [words.join(' ')] : allClauses,
    content,
  );
  return {
    typedText,
    words,
    fullText,
    unrepairedClauses: splitClauses(unrepairedText, content),
    clauses,
    body: clauses.join(' '),
    asideIds,
  };
}

export function isQuestionOrRequest(
  clause: string,
  { rules }: ChatContent,
): boolean {
  const formId = matchFirstRule(rules.forms, clause)?.rule.id;
  return formId === 'forms.question' || formId === 'forms.request';
}
