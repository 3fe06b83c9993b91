import { capitalizeText } from '../../text/templates';
import type { TextLocation } from '../cards';
import type { ChatTools, Passage } from '../chatTools';
import type { Command, CommandResult, CommandTurn } from '../command';
import { isPhrase, type ReplyId } from '../commandContent';
import type { CommandState, Slots } from '../commandState';
import { createConfirmation } from '../questions';
import { parseCommandText } from '../text/commandText';
import { replaceNumberWords } from '../text/numberWords';
import { repairSubject } from '../text/repairSubject';

const MAX_QUOTED_VERSE_COUNT = 6;
/** These books are also everyday words. */
const AMBIGUOUS_REFERENCE = /^(job|mark|numbers|acts|judges) \d+$/i;
const DEFAULT_SUBJECTS = [
  'hope',
  'peace',
  'strength',
  'gratitude',
  'kindness',
  'mercy',
];
const SUBJECTS_BY_MOOD: [RegExp, string][] = [
  [/^(encourag|motivat|inspir|uplift|strengthen)\w*$/, 'strength'],
  [/^(comfort|consol)\w*$/, 'comfort'],
  [/^calm\w*$/, 'peace'],
  [/^hopeful$/, 'hope'],
];
const SCRIPTURE_QUESTION: CommandResult = {
  replyId: 'scripture.askScripture',
  question: {
    slotName: 'scripture',
    answers: [
      { value: 'bible', label: 'Bible', phraseName: 'bible' },
      { value: 'quran', label: 'Qur’an', phraseName: 'quran' },
    ],
  },
};

function presentPassage(
  replyId: ReplyId,
  { text, title, location, translationName }: Passage,
): CommandResult {
  return {
    replyId,
    values: { title, text: text.replace(/^“|”$/g, '') },
    cards: [{ type: 'passage', location, title, translationName }],
  };
}

async function quoteReference(
  { reference = '', confirmation }: Slots,
  { tools: { library }, content, message }: CommandTurn,
): Promise<CommandResult | undefined> {
  const text = replaceNumberWords(reference).replace(/ ?[:;] ?/, ':');
  const location =
    library.parseReference(text) ??
    library.parseReference(
      text.replace(/[a-z]{4,}(?= ?\d+:\d)/, name =>
        repairSubject(name, content.lexicon),
      ),
    );
  if (!location) {
    const isKnownBook =
      /\d:\d/.test(text) &&
      library.parseReference(text.replace(/\d+:\d.*/, '1:1'));
    return isKnownBook ? { replyId: 'scripture.noSuchVerse' } : undefined;
  }
  if (!confirmation && AMBIGUOUS_REFERENCE.test(message.typedText)) {
    return {
      replyId: 'scripture.confirmReference',
      values: { title: capitalizeText(text) },
      question: createConfirmation('confirmation'),
      isTentative: true,
    };
  }
  return quoteLocation(location, library);
}

async function quoteLocation(
  location: TextLocation,
  library: ChatTools['library'],
): Promise<CommandResult> {
  const passage = await library.quotePassage(location);
  const { verse, endVerse = verse ?? 0 } = location;
  if (verse !== undefined && endVerse - verse < MAX_QUOTED_VERSE_COUNT) {
    return presentPassage('scripture.passage', passage);
  }
  const opening = await library.quotePassage({
    ...location,
    verse: verse ?? 1,
    endVerse: (verse ?? 1) + 1,
  });
  return presentPassage('scripture.excerpt', {
    ...passage,
    text: opening.text,
  });
}

function findScripture(
  name: string | undefined,
  { content, state }: CommandTurn,
): CommandState['scripture'] {
  if (!name) {
    return state.commands.scripture;
  }
  return isPhrase(
    'bible',
    parseCommandText(name, content.lexicon).normalizedText,
  )
    ? 'bible'
    : 'quran';
}

function selectSubject(
  typedSubject: string | undefined,
  turn: CommandTurn,
): string {
  if (!typedSubject) {
    return (
      DEFAULT_SUBJECTS[
        Math.floor(turn.getRandom() * DEFAULT_SUBJECTS.length)
      ] ?? ''
    );
  }
  const subject = repairSubject(typedSubject, turn.content.lexicon);
  return SUBJECTS_BY_MOOD.find(([mood]) => mood.test(subject))?.[1] ?? subject;
}

async function findVerse(
  slots: Slots,
  turn: CommandTurn,
): Promise<CommandResult> {
  const scripture = findScripture(slots.scripture, turn);
  if (!scripture) {
    return SCRIPTURE_QUESTION;
  }
  const passages = await turn.tools.library.findVerses(
    scripture,
    selectSubject(slots.subject, turn),
  );
  const index = Number(slots.index ?? 0);
  const passage = passages[index % passages.length];
  if (!passage) {
    return { replyId: 'scripture.noVerse', stateChanges: { scripture } };
  }
  return {
    ...presentPassage('scripture.verse', passage),
    suggestions: passages.length > 1 ? ['Another one'] : [],
    isRepeatable: true,
    subjectSlotName: 'subject',
    nextSlots: { index: String(index + 1) },
    stateChanges: { scripture },
  };
}

export const scripture: Command = {
  kind: 'command',
  handlers: { quote: quoteReference, findVerse },
};
