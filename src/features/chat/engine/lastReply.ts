import type { FollowUp, ReplySet } from './contentTypes';
import type { ReplyKind } from './conversationState';
import { matchFirstRule } from './matching/rules';
import { listNestedReplies } from './replySelection';
import { hashText } from './text/hashText';
import { splitWords } from './text/normalization';
import type { Turn } from './turn';

export interface LastReply {
  kind: ReplyKind;
  replySet: ReplySet;
  followUp: FollowUp;
  text: string;
}

/** Returns Mynah's last line, unless the content no longer has it. */
export function findLastReply({ state, content }: Turn): LastReply | undefined {
  if (!state.lastReply) {
    return undefined;
  }
  const { kind, replySetId, hash } = state.lastReply;
  const replySet = content.replySets.get(replySetId);
  const reply = listNestedReplies(
    replySet?.replies ?? [],
    replySet?.followUp,
  ).find(({ text }) => hashText(text) === hash);
  if (!replySet || !reply) {
    return undefined;
  }
  // A nested reply does not inherit the set's follow-up, which would loop.
  const inheritedFollowUp = replySet.replies.includes(reply)
    ? replySet.followUp
    : undefined;
  return {
    kind,
    replySet,
    followUp: { ...inheritedFollowUp, ...reply.followUp },
    text: reply.text,
  };
}

/** Returns the listening rule for the topic of `lastReply`, if it has one. */
export function findListeningId(
  { replySet }: LastReply,
  { content }: Turn,
): string | undefined {
  const topic = splitWords(replySet.id).join(' ');
  return matchFirstRule(content.rules.listening, topic)?.rule.id;
}
