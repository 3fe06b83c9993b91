import {
  getCommandContent,
  getPhraseExpression,
  isPhrase,
} from './commandContent';
import { COMMANDS } from './commandList';
import type { CommandRequest, LastCommand, Slots } from './commandState';
import { findTypedText, type CommandText } from './text/commandText';

const COMMAND_NAMES = Object.keys(COMMANDS);
const NEW_SUBJECT =
  /^(?:and )?(?:(?:what|how) (?:about|of)|and(?: for| of| in)?) (.+)$|^(.+) nko$/;
const MAX_SUBJECT_WORD_COUNT = 3;
const PERSONAL_WORD =
  /\b(i|me|my|you|your|yours|yourself|we|us|it|that|then|now|so|what)\b/;

function extractSlots(
  captures: string[],
  slotNames: string[],
  text: CommandText,
): Slots {
  return Object.fromEntries(
    captures.flatMap((capture, index) =>
      capture ? [[slotNames[index], findTypedText(capture, text)]] : [],
    ),
  );
}

/** Returns a request for each pattern that matches `text`, in the order of `COMMANDS`. */
export function matchRequests(text: CommandText): CommandRequest[] {
  const requests: CommandRequest[] = [];
  for (const {
    template,
    slotNames,
    commandName,
    handlerName,
  } of getCommandContent().patterns) {
    const captures = getPhraseExpression(template)
      .exec(text.normalizedText)
      ?.slice(1);
    if (captures) {
      requests.push({
        commandName,
        handlerName,
        slots: extractSlots(captures, slotNames, text),
      });
    }
  }
  return requests.sort(
    (first, second) =>
      COMMAND_NAMES.indexOf(first.commandName) -
      COMMAND_NAMES.indexOf(second.commandName),
  );
}

/** Returns the last request again, for "another one". */
export function matchRepetition(
  text: CommandText,
  { request, isRepeatable }: LastCommand,
): CommandRequest[] {
  return isRepeatable && isPhrase('more', text.normalizedText) ? [request] : [];
}

/** Returns the last request with another subject, for "what about beans?". */
export function matchNewSubject(
  text: CommandText,
  { request, subjectSlotName }: LastCommand,
): CommandRequest[] {
  const subject = NEW_SUBJECT.exec(text.normalizedText)?.slice(1).find(Boolean);
  if (
    !subjectSlotName ||
    !subject ||
    PERSONAL_WORD.test(subject) ||
    subject.split(' ').length > MAX_SUBJECT_WORD_COUNT
  ) {
    return [];
  }
  return [fillSlot(request, subjectSlotName, findTypedText(subject, text))];
}

export function fillSlot(
  request: CommandRequest,
  slotName: string,
  value: string,
): CommandRequest {
  return { ...request, slots: { ...request.slots, [slotName]: value } };
}
