import { matchFirstRule } from '../matching/rules';
import { findEchoPhrase } from '../text/echo';
import { capitalizeText } from '../text/templates';
import type { Turn } from '../turn';

const ANSWER_TYPES = ['yes', 'no', 'unsure', 'why', 'andYou'] as const;
const MAX_ECHOED_WORD_COUNT = 4;
const HEDGE =
  /^(maybe|probably|mostly|just|definitely|i think) | (maybe|probably|mostly|i guess|i think|only|lol|o)$/g;
/** Marks a short sentence, such as "my girlfriend left me" or "rain spoil the goods". */
const SENTENCE =
  /^(my|our|the) \w+ \w+ \w+|^(my|our|the|it) (\w+ )?(\w{2,}ed|left|broke|got|went)\b|\b(me|it|him|them|us)\b|\w(?<!\b(in|on|at|of|to|for|with|from|about|and))(?<!ing) (my|the|a|an) /;

type AnswerType = (typeof ANSWER_TYPES)[number];

/** Returns the ID of the rule that matches a message such as "not really". */
export function findShortAnswerId({
  message,
  content,
}: Turn): string | undefined {
  return matchFirstRule(content.rules.answers, message.body)?.rule.id;
}

/** Classifies a short answer, or a longer one that opens with one. */
export function getAnswerType(turn: Turn): AnswerType | undefined {
  const ruleId = findShortAnswerId(turn);
  return (
    ANSWER_TYPES.find(type => ruleId === `answers.${type}`) ??
    (['yes', 'no', 'unsure'] as const).find(type =>
      turn.message.asideIds.includes(`asides.${type}`),
    )
  );
}

/** Returns a short answer in the form in which Mynah can repeat it. */
export function findEchoAnswer({ message, content }: Turn): string | undefined {
  const answer = message.body.replace(HEDGE, '');
  const isShort = answer.split(' ').length <= MAX_ECHOED_WORD_COUNT;
  const phrase =
    isShort && !SENTENCE.test(answer)
      ? findEchoPhrase(answer, message.typedText, content.lexicon)
      : undefined;
  return phrase && capitalizeText(phrase);
}
