import type { ChatContentData, Reminder, ReplySet } from './contentTypes';
import { loadIntentIndex, type IntentIndex } from './matching/intentIndex';
import type { RuleGroups } from './matching/rules';
import { loadLexicon, type Lexicon } from './text/lexicon';
import { unpackMap } from './text/packedMap';

export interface ChatContent {
  lexicon: Lexicon;
  intentIndex: IntentIndex;
  replySets: Map<string, ReplySet>;
  rules: RuleGroups;
  reminders: Reminder[];
  /** The concept of each stem that has one. */
  crisisConcepts: Map<string, string>;
  crisisWeights: Map<string, number>;
}

export function loadChatContent(data: ChatContentData): ChatContent {
  return {
    lexicon: loadLexicon(data.lexicon),
    intentIndex: loadIntentIndex(data.intentIndex),
    replySets: new Map(data.replySets.map(set => [set.id, set])),
    rules: data.rules,
    reminders: data.reminders,
    crisisConcepts: unpackMap(data.crisisConcepts),
    crisisWeights: unpackMap(data.crisisWeights),
  };
}
