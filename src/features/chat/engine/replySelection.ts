import type { FollowUp, Reply, TimeOfDay } from './contentTypes';
import type { ReplyKind } from './conversationState';
import { hashText } from './text/hashText';
import {
  capitalizeText,
  fillTemplate,
  listPlaceholders,
  type TemplateValues,
} from './text/templates';
import type { ResponsePart, Turn, TurnResponse } from './turn';

interface SelectionOptions {
  /** Defaults to the replies of the set. */
  replies?: Reply[];
  values?: TemplateValues;
}

function getTimeOfDay(date: Date): TimeOfDay {
  const hour = date.getHours();
  if (hour < 5 || hour >= 22) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Returns `replies` and those of `followUp`, with every reply nested in them. */
export function listNestedReplies(
  replies: Reply[],
  followUp: FollowUp = {},
): Reply[] {
  const { choices = [], ...branches } = followUp;
  return [
    ...replies,
    ...Object.values(branches).flat(),
    ...choices.flatMap(choice => choice.replies),
  ].flatMap(reply => [reply, ...listNestedReplies([], reply.followUp)]);
}

/**
 * Lower ranks are chosen first: unused replies that echo the user or fit the
 * hour, then other unused replies, then the least recently used.
 */
function rankReply(reply: Reply, { state, getRandom }: Turn): number {
  const lastUseIndex = state.usedReplyHashes.indexOf(hashText(reply.text));
  if (lastUseIndex >= 0) {
    return lastUseIndex;
  }
  const isTailored =
    reply.timeOfDay !== undefined ||
    listPlaceholders(reply.text).some(name => name !== 'name');
  return getRandom() - (isTailored ? 2 : 1);
}

/** Returns undefined if no reply fits the time of day and the known values. */
export function selectReply(
  turn: Turn,
  replySetId: string,
  options: SelectionOptions = {},
): ResponsePart | undefined {
  const replySet = turn.content.replySets.get(replySetId);
  const replies = options.replies ?? replySet?.replies ?? [];
  const values: TemplateValues = {
    name: turn.state.facts.find(fact => fact.type === 'name')?.value,
    ...options.values,
  };
  const timeOfDay = getTimeOfDay(turn.now);
  const [best] = replies
    .filter(reply => (reply.timeOfDay ?? timeOfDay) === timeOfDay)
    .filter(reply => listPlaceholders(reply.text).every(name => values[name]))
    .map(reply => ({
      reply,
      rank: replySet?.random ? turn.getRandom() : rankReply(reply, turn),
    }))
    .sort((first, second) => first.rank - second.rank);
  return (
    best && {
      replySetId,
      reply: best.reply,
      text: capitalizeText(fillTemplate(best.reply.text, values)),
    }
  );
}

export function createResponse(
  turn: Turn,
  kind: ReplyKind,
  replySetId: string,
  options?: SelectionOptions,
): TurnResponse | undefined {
  const part = selectReply(turn, replySetId, options);
  return part && { kind, replySetId, parts: [part] };
}

export function prependPart(
  part: ResponsePart | undefined,
  response: TurnResponse,
): TurnResponse {
  return part ? { ...response, parts: [part, ...response.parts] } : response;
}

export function appendPart(
  response: TurnResponse,
  part: ResponsePart | undefined,
): TurnResponse {
  return part ? { ...response, parts: [...response.parts, part] } : response;
}
