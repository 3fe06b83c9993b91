import type { ChatContentData, ReplySet } from './contentTypes';
import { loadIntentIndex, type IntentIndex } from './matching/intentIndex';
import { compileRuleGroups, type RuleGroups } from './matching/rules';
import { loadLexicon, type Lexicon } from './text/lexicon';

export interface ChatContent {
  lexicon: Lexicon;
  intentIndex: IntentIndex;
  replySets: Map<string, ReplySet>;
  rules: RuleGroups;
}

export function loadChatContent(data: ChatContentData): ChatContent {
  return {
    lexicon: loadLexicon(data.lexicon),
    intentIndex: loadIntentIndex(data.intentIndex),
    replySets: new Map(data.replySets.map(set => [set.id, set])),
    rules: compileRuleGroups(data.rules),
  };
}

export function getReplySet(content: ChatContent, id: string): ReplySet {
  const replySet = content.replySets.get(id);
  if (!replySet) {
    throw new Error(`Chat content has no reply set with id "${id}"`);
  }
  return replySet;
}
