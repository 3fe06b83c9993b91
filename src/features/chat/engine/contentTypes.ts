/** The data that scripts/content/chat builds from content/. */
import type { IntentIndexData } from './matching/intentIndex';
import type { LexiconData } from './text/lexicon';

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
}

/** `match` and `ignore` are sources of regular expressions. */
export interface RuleData {
  id: string;
  match: string;
  ignore?: string;
}

export const RULE_GROUP_NAMES = ['crisis', 'symbols', 'fallbacks'] as const;

export type RuleGroupName = (typeof RULE_GROUP_NAMES)[number];

export interface ChatContentData {
  lexicon: LexiconData;
  intentIndex: IntentIndexData;
  replySets: ReplySet[];
  rules: Record<RuleGroupName, RuleData[]>;
}
