import { resolveIntent } from '../../matching/resolveIntent';
import { isKnownWord } from '../../text/lexicon';
import { capitalizeText } from '../../text/templates';
import type { Command, CommandResult, CommandTurn } from '../command';
import { isPhrase } from '../commandContent';
import type { Slots } from '../commandState';
import { repairSubject } from '../text/repairSubject';
import { findEntry, findSimilarEntry, MIN_MISSPELT_LENGTH } from './dictionary';

const ARTICLE = /^(an?|the) /i;
const MAX_TERM_WORD_COUNT = 3;
/** "What is the budget?" is about one budget, unlike "what is the marketing mix?". */
const PARTICULAR_THING = /^the (?!internet$|web$|cloud$|cpu$)\S+$/i;
/** These intents admit that Mynah does not know, so a definition is the better reply. */
const UNKNOWN_FACT_INTENT = /^requests\./;

function getHeadword(term: string): string {
  return term
    .toLowerCase()
    .replace(ARTICLE, '')
    .replace(/["“”‘’']/g, '');
}

function explainKeyTerm(
  { term = '' }: Slots,
  { tools: { courses }, content }: CommandTurn,
): CommandResult | undefined {
  const keyTerm =
    courses.findKeyTerm(term) ??
    (term.length >= MIN_MISSPELT_LENGTH
      ? courses.findKeyTerm(repairSubject(term, content.lexicon))
      : undefined);
  return (
    keyTerm && {
      replyId: 'definitions.keyTerm',
      values: {
        term: keyTerm.term,
        course: keyTerm.lesson.courseTitle,
        definition: keyTerm.definition.replace(
          /^[A-Z](?=[a-z]*[ ,][^A-Z])/,
          letter => letter.toLowerCase(),
        ),
      },
      cards: [{ type: 'lesson', ...keyTerm.lesson }],
      subjectSlotName: 'term',
    }
  );
}

function explainWord(
  term: string,
  { content }: CommandTurn,
): CommandResult | undefined {
  const word = getHeadword(term);
  const exactEntry = findEntry(word);
  const entry =
    exactEntry ??
    (isKnownWord(word, content.lexicon) ? undefined : findSimilarEntry(word));
  // "A bear" is not "to bear".
  const senses =
    entry?.senses.filter(({ isNoun }) => isNoun || !ARTICLE.test(term)) ?? [];
  const [definition, otherDefinition] = senses.map(sense => sense.definition);
  if (!entry || !definition) {
    return undefined;
  }
  const exactReplyId = otherDefinition
    ? 'definitions.wordWithTwoSenses'
    : 'definitions.word';
  return {
    replyId: exactEntry ? exactReplyId : 'definitions.similarWord',
    values: { word: entry.word, definition, otherDefinition },
    subjectSlotName: 'term',
    isTentative: true,
  };
}

/** Returns whether an intent was written for this very question, as for "what is love". */
function hasOwnIntent({ message, content }: CommandTurn): boolean {
  const match = resolveIntent(message.body, content);
  return match?.score === 1 && !UNKNOWN_FACT_INTENT.test(match.intentId);
}

function defineTerm(
  slots: Slots,
  turn: CommandTurn,
): CommandResult | undefined {
  const { term = '' } = slots;
  const word = getHeadword(term);
  if (
    isPhrase('personalWord', word) ||
    word.split(' ').length > MAX_TERM_WORD_COUNT ||
    hasOwnIntent(turn)
  ) {
    return undefined;
  }
  const result = explainKeyTerm(slots, turn) ?? explainWord(term, turn);
  return result || isPhrase('notTerm', word)
    ? result
    : { replyId: 'definitions.unknown', values: { word }, isTentative: true };
}

function explainTerm(
  slots: Slots,
  turn: CommandTurn,
): CommandResult | undefined {
  const { term = '' } = slots;
  const word = getHeadword(term);
  if (
    isPhrase('notTerm', word) ||
    PARTICULAR_THING.test(term) ||
    turn.content.lexicon.unsafeWords.has(word)
  ) {
    return undefined;
  }
  const result =
    explainKeyTerm(slots, turn) ??
    (/^the /i.test(term) ? undefined : explainWord(term, turn));
  return result && !hasOwnIntent(turn) ? result : undefined;
}

function explainTaughtTerm(
  slots: Slots,
  turn: CommandTurn,
): CommandResult | undefined {
  const result = explainKeyTerm(slots, turn);
  return result && !hasOwnIntent(turn) ? result : undefined;
}

function compareKeyTerms(
  { first = '', second = '' }: Slots,
  { tools }: CommandTurn,
): CommandResult | undefined {
  const keyTerms = [first, second].flatMap(
    term => tools.courses.findKeyTerm(term) ?? [],
  );
  const [firstText, secondText] = keyTerms.map(
    ({ term, definition }) => `${capitalizeText(term)}: ${definition}`,
  );
  const lessons = new Map(
    keyTerms.map(({ lesson }) => [lesson.lessonId, lesson]),
  );
  return secondText
    ? {
        replyId: 'definitions.comparison',
        values: { first: firstText, second: secondText },
        cards: [...lessons.values()].map(lesson => ({
          type: 'lesson',
          ...lesson,
        })),
      }
    : undefined;
}

function compareWords({
  first = '',
  second = '',
}: Slots): CommandResult | undefined {
  const [firstText, secondText] = [first, second]
    .map(getHeadword)
    .filter(word => !isPhrase('notTerm', word))
    .flatMap(word => findEntry(word) ?? [])
    .map(
      ({ word, senses }) =>
        `${capitalizeText(word)}: ${senses.map(sense => sense.definition).join('; ')}.`,
    );
  return secondText
    ? {
        replyId: 'definitions.comparison',
        values: { first: firstText, second: secondText },
        isTentative: true,
      }
    : undefined;
}

export const definitions: Command = {
  kind: 'knowledge',
  isReplaceable: true,
  handlers: {
    define: defineTerm,
    explain: explainTerm,
    explainIfTaught: explainTaughtTerm,
    compare: (slots, turn) =>
      compareKeyTerms(slots, turn) ?? compareWords(slots),
    compareIfTaught: compareKeyTerms,
  },
};
