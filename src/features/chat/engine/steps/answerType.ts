import { matchFirstRule } from '../matching/rules';
import type { Turn } from '../turn';

const ANSWER_TYPES = ['yes', 'no', 'unsure', 'why', 'andYou'] as const;

type AnswerType = (typeof ANSWER_TYPES)[number];

/** Returns the ID of the rule that matches a message such as "not really". */
export function findShortAnswerId({
  message,
  content,
}: Turn): string | undefined {
  return matchFirstRule(content.rules.answers, message.body)?.rule.id;
}

/** Classifies a short answer, or a longer one that opens with yes or no. */
export function getAnswerType(turn: Turn): AnswerType | undefined {
  const ruleId = findShortAnswerId(turn);
  return (
    ANSWER_TYPES.find(type => ruleId === `answers.${type}`) ??
    (['yes', 'no'] as const).find(type =>
      turn.message.asideIds.includes(`asides.${type}`),
    )
  );
}
