/** The data that scripts/content/chat builds from content/. */
import type { IntentIndexData } from './matching/intentIndex';
import type { LexiconData } from './text/lexicon';
import type { PackedMap } from './text/packedMap';

export type TimeOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

export interface Reply {
  /** May contain placeholders, such as `{name}`. */
  text: string;
  timeOfDay?: TimeOfDay;
  suggestions?: string[];
  followUp?: FollowUp;
}

/** Replies to the user's next message, by the type of answer that it is. */
export interface FollowUp {
  yes?: Reply[];
  no?: Reply[];
  unsure?: Reply[];
  why?: Reply[];
  andYou?: Reply[];
  choices?: { keywords: string[]; replies: Reply[] }[];
  other?: Reply[];
}

/** Interchangeable replies: those of an intent, a fallback or a crisis. */
export interface ReplySet {
  id: string;
  replies: Reply[];
  followUp?: FollowUp;
  negatedIntent?: string;
  repeatable?: boolean;
  /** Each reply is an independent draw, as for a coin. */
  random?: boolean;
}

/** Identifies facts. `subject` may refer to a rule's captures, as `{1}`. */
export interface FactQuery {
  type: string;
  subject?: string;
}

export interface FactTemplate extends FactQuery {
  value: string;
  day?: string;
  /** Accepts only a capitalised value that is not an English word. */
  properNoun?: boolean;
}

export interface ExpressionData {
  /** The source of a regular expression. */
  source: string;
  /** Every text that `source` matches contains one of these. */
  literals: string[];
}

export interface RuleData {
  id: string;
  match: ExpressionData[];
  /** The phrases that are masked before `match` is tested. */
  ignore?: ExpressionData[];
  /** The reply set that introduces the reply to a wildcard rule. */
  opener?: string;
  /** The plainer wording of a clause, with the rule's captures as `{1}`, `{2}`. */
  rewrite?: string;
  remember?: FactTemplate;
  recall?: FactQuery;
  /** The type of the facts to delete. */
  forget?: string;
}

export interface Reminder {
  id: string;
  factType: string;
  timing?: 'past' | 'upcoming';
  /** Prefixes of the IDs of the intents that the reminder may follow. */
  after: string[];
}

/** Each is the name of a file in content/chat. */
export const RULE_GROUP_NAMES = [
  'aftercare',
  'answers',
  'asides',
  'clauseBreaks',
  'clock',
  'crisis',
  'fallbacks',
  'forms',
  'listening',
  'memory',
  'repetition',
  'rewrites',
  'symbols',
  'topicAnswers',
  'wildcards',
] as const;

export type RuleGroupName = (typeof RULE_GROUP_NAMES)[number];

export interface ChatContentData {
  lexicon: LexiconData;
  intentIndex: IntentIndexData;
  replySets: ReplySet[];
  rules: Record<RuleGroupName, RuleData[]>;
  reminders: Reminder[];
  crisisConcepts: PackedMap<string>;
  crisisWeights: PackedMap<number>;
}
