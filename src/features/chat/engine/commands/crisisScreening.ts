import { resemblesCrisis } from '../matching/resemblesCrisis';
import { respondToCrisis } from '../steps/crisis';
import { normalizeText } from '../text/normalization';
import type { Turn, TurnResponse } from '../turn';
import { respondToCommand } from './respondToCommand';

/** A shorter slot is a name or a subject, such as "pay rent" or "hope". */
const MIN_STATEMENT_WORD_COUNT = 3;

function hasAlarmingSlot({ stateChanges }: TurnResponse, turn: Turn): boolean {
  const slots = stateChanges?.commands?.lastCommand?.request.slots ?? {};
  return Object.values(slots).some((text = '') => {
    const words = normalizeText(text, turn.content.lexicon.spellings);
    return (
      words.length >= MIN_STATEMENT_WORD_COUNT &&
      resemblesCrisis(words.join(' '), turn)
    );
  });
}

/**
 * A crisis rule always wins. The classifier also takes wording such as "mark it done"
 * for a crisis, so in a message that is only a command it judges just the free text.
 */
export async function respondToCrisisOrCommand(
  turn: Turn,
): Promise<TurnResponse | undefined> {
  const crisisResponse = respondToCrisis(turn);
  if (!crisisResponse) {
    return respondToCommand(turn, {
      acceptsTentative: turn.state.aftercareTurnCount === 0,
    });
  }
  if (
    crisisResponse.replySetId !== 'crisis.suspected' ||
    turn.message.clauses.length > 1
  ) {
    return crisisResponse;
  }
  const commandResponse = await respondToCommand(turn, {
    acceptsTentative: false,
  });
  return commandResponse && !hasAlarmingSlot(commandResponse, turn)
    ? { ...commandResponse, isLocalOnly: true }
    : crisisResponse;
}
