import { getReplySet, loadChatContent, type ChatContent } from './chatContent';
import {
  MAX_USED_REPLY_COUNT,
  type ConversationState,
} from './conversationState';
import { matchIntent } from './matching/matchIntent';
import { matchRules } from './matching/rules';
import { hashText } from './text/hashText';
import { normalizeText } from './text/normalization';
import { repairTypos } from './text/typoRepair';

export interface ChatReply {
  text: string;
  kind: 'intent' | 'crisis' | 'fallback';
  /** Null unless `kind` is `intent`. */
  intentId: string | null;
  suggestions: string[];
}

export interface ChatEngine {
  createReply(
    text: string,
    state: ConversationState,
  ): Promise<{ reply: ChatReply; state: ConversationState }>;
}

export interface ChatEngineOptions {
  getNow: () => Date;
  /** Returns a number from 0 up to, but not including, 1. */
  getRandom: () => number;
}

function classifyMessage(
  text: string,
  content: ChatContent,
): { kind: ChatReply['kind']; id: string } {
  const { lexicon, rules } = content;
  const words = repairTypos(normalizeText(text, lexicon.spellings), lexicon);
  const crisis = matchRules(rules.crisis, words.join(' '));
  if (crisis) {
    return { kind: 'crisis', id: crisis.id };
  }
  const match = matchIntent(words, content.intentIndex);
  const intentId = match?.isNegated
    ? getReplySet(content, match.intentId).negatedIntent
    : match?.intentId;
  if (intentId) {
    return { kind: 'intent', id: intentId };
  }
  const fallback =
    words.length === 0
      ? matchRules(rules.symbols, text)
      : matchRules(rules.fallbacks, words.join(' '));
  return { kind: 'fallback', id: fallback?.id ?? 'fallbacks.statement' };
}

export function createChatEngine({ getRandom }: ChatEngineOptions): ChatEngine {
  const content = loadChatContent(
    require('../../../generated/chat/content.json'),
  );
  return {
    async createReply(text, state) {
      const { kind, id } = classifyMessage(text, content);
      const [reply] = getReplySet(content, id)
        .replies.filter(
          candidate => !candidate.timeOfDay && !candidate.text.includes('{'),
        )
        .map(candidate => ({
          ...candidate,
          rank:
            state.usedReplyHashes.lastIndexOf(hashText(candidate.text)) +
            getRandom(),
        }))
        .sort((first, second) => first.rank - second.rank);
      if (!reply) {
        throw new Error(`Reply set "${id}" has no unconditional reply`);
      }
      return {
        reply: {
          text: reply.text,
          kind,
          intentId: kind === 'intent' ? id : null,
          suggestions: reply.suggestions ?? [],
        },
        state: {
          ...state,
          usedReplyHashes: [
            ...state.usedReplyHashes,
            hashText(reply.text),
          ].slice(-MAX_USED_REPLY_COUNT),
        },
      };
    },
  };
}
