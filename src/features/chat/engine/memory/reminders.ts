import type { Reminder } from '../contentTypes';
import type { Fact } from '../conversationState';
import { appendPart, selectReply } from '../replySelection';
import type { Turn, TurnResponse } from '../turn';
import { countDaysUntil } from './eventDay';
import { createFactValues } from './facts';

/** Sooner than this, bringing a fact up sounds like repeating it. */
const MIN_FACT_AGE_IN_TURNS = 4;

function isReminderDue(
  reminder: Reminder,
  fact: Fact,
  { state, now }: Turn,
): boolean {
  if (
    fact.type !== reminder.factType ||
    fact.usedReminderIds.includes(reminder.id)
  ) {
    return false;
  }
  const isPast =
    fact.eventTime !== null && countDaysUntil(fact.eventTime, now) < 0;
  if (reminder.timing === 'past') {
    return isPast;
  }
  const followsReminder = state.lastReply?.replySetId.startsWith('reminders.');
  return (
    !isPast &&
    !followsReminder &&
    state.turnCount - fact.turnIndex >= MIN_FACT_AGE_IN_TURNS
  );
}

/** Brings up a remembered fact if `response` leaves room for one. */
export function addReminder(response: TurnResponse, turn: Turn): TurnResponse {
  const { facts, lastReply } = turn.state;
  const isMidTopic = lastReply?.replySetId === response.replySetId;
  if (response.parts.length > 1 || isMidTopic) {
    return response;
  }
  const reminders = turn.content.reminders.filter(({ after }) =>
    after.some(prefix => response.replySetId.startsWith(prefix)),
  );
  for (const reminder of reminders) {
    const dueFact = facts.find(fact => isReminderDue(reminder, fact, turn));
    if (dueFact) {
      const values = createFactValues(dueFact, turn.now);
      const usedFact = {
        ...dueFact,
        usedReminderIds: [...dueFact.usedReminderIds, reminder.id],
      };
      return {
        ...appendPart(response, selectReply(turn, reminder.id, { values })),
        stateChanges: {
          facts: facts.map(fact => (fact === dueFact ? usedFact : fact)),
        },
      };
    }
  }
  return response;
}
