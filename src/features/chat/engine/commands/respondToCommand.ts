import { isConfident, resolveIntent } from '../matching/resolveIntent';
import type { Turn, TurnResponse } from '../turn';
import type { CommandTurn } from './command';
import { isPhrase } from './commandContent';
import { COMMANDS } from './commandList';
import { createCommandResponse } from './commandResponse';
import type { CommandRequest, LastCommand, Question } from './commandState';
import { isConfirmation, parseAnswer } from './questions';
import { findRecentCommand } from './recentCommand';
import {
  fillSlot,
  matchNewSubject,
  matchRepetition,
  matchRequests,
} from './requests';
import {
  getTypedText,
  listRequestTexts,
  parseCommandText,
  type CommandText,
} from './text/commandText';

const MAX_COMMAND_LENGTH = 300;
const MAX_UNCLEAR_ANSWER_WORD_COUNT = 4;
/** These intents are never the title of a to-do or the subject of a quiz. */
const SMALL_TALK_INTENT =
  /^(greetings|farewells|courtesy|reactions|rudeness|feelings|identity|jokes|conversation)\./;

type OpenQuestion = LastCommand & { question: Question };

function findConfidentIntentId({ message, content }: Turn): string | undefined {
  const match = resolveIntent(message.body, content);
  return isConfident(match) ? match.intentId : undefined;
}

async function respondToRequests(
  requests: CommandRequest[],
  turn: CommandTurn,
): Promise<TurnResponse | undefined> {
  for (const request of requests) {
    const result = await COMMANDS[request.commandName]?.handlers[
      request.handlerName
    ]?.(request.slots, turn);
    if (result && (turn.acceptsTentative || !result.isTentative)) {
      return createCommandResponse(result, request, turn);
    }
  }
  return undefined;
}

function findOpenQuestion({ state }: Turn): OpenQuestion | undefined {
  const { lastCommand } = state.commands;
  return lastCommand?.question && lastCommand.turnIndex === state.turnCount - 1
    ? { ...lastCommand, question: lastCommand.question }
    : undefined;
}

async function respondToAnswer(
  texts: CommandText[],
  { question, request }: OpenQuestion,
  turn: CommandTurn,
): Promise<TurnResponse | undefined> {
  for (const text of texts) {
    const value = parseAnswer(text, question, turn.content.lexicon);
    if (value !== undefined) {
      return respondToRequests(
        [fillSlot(request, question.slotName, value)],
        turn,
      );
    }
    if (isPhrase('cancel', text.normalizedText)) {
      return createCommandResponse(
        { replyId: 'questions.cancelled' },
        request,
        turn,
      );
    }
  }
  return undefined;
}

/** Takes a message that is no new request as free text, or asks once more. */
async function respondToUnlistedAnswer(
  text: CommandText,
  { question, request, suggestions, wasQuestionRepeated }: OpenQuestion,
  turn: CommandTurn,
): Promise<TurnResponse | undefined> {
  if (!turn.acceptsTentative) {
    return undefined;
  }
  const intentId = findConfidentIntentId(turn) ?? '';
  if (question.answers === 'text') {
    const isAnswer =
      !SMALL_TALK_INTENT.test(intentId) &&
      !turn.message.typedText.endsWith('?');
    return isAnswer
      ? respondToRequests(
          [fillSlot(request, question.slotName, getTypedText(text))],
          turn,
        )
      : undefined;
  }
  const isNewTopic =
    text.words.length > MAX_UNCLEAR_ANSWER_WORD_COUNT ||
    /^(?!reactions\.)./.test(intentId);
  if (isNewTopic || wasQuestionRepeated || isConfirmation(question)) {
    return undefined;
  }
  const replyId =
    question.answers === 'number'
      ? 'questions.unclearNumber'
      : 'questions.unclearChoice';
  return createCommandResponse(
    { replyId, question, suggestions },
    request,
    turn,
  );
}

function listRequests(
  wholeText: CommandText,
  texts: CommandText[],
  turn: Turn,
): CommandRequest[] {
  const recentCommand = findRecentCommand(turn);
  const newRequests = texts.flatMap(matchRequests);
  return recentCommand
    ? [
        ...texts.flatMap(text => matchRepetition(text, recentCommand)),
        ...newRequests,
        ...matchNewSubject(wholeText, recentCommand),
      ]
    : newRequests;
}

export async function respondToCommand(
  turn: Turn,
  { acceptsTentative }: Pick<CommandTurn, 'acceptsTentative'>,
): Promise<TurnResponse | undefined> {
  const { tools, message, content } = turn;
  if (!tools || message.typedText.length > MAX_COMMAND_LENGTH) {
    return undefined;
  }
  const commandTurn = { ...turn, tools, acceptsTentative };
  const wholeText = parseCommandText(message.typedText, content.lexicon);
  const texts = listRequestTexts(wholeText);
  const openQuestion = findOpenQuestion(turn);
  const [mainText, ...partialTexts] = texts;
  if (!openQuestion || !mainText) {
    return respondToRequests(listRequests(wholeText, texts, turn), commandTurn);
  }
  return (
    (await respondToAnswer([mainText], openQuestion, commandTurn)) ??
    (await respondToRequests(
      listRequests(wholeText, texts, turn),
      commandTurn,
    )) ??
    (await respondToAnswer(partialTexts, openQuestion, commandTurn)) ??
    respondToUnlistedAnswer(mainText, openQuestion, commandTurn)
  );
}
