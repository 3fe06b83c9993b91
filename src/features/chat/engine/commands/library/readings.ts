import type { Reading } from '../chatTools';
import type { Command, CommandResult, CommandTurn } from '../command';
import type { ReplyId } from '../commandContent';
import type { Slots } from '../commandState';
import { listRecentCards } from '../recentCommand';
import { listNameWords } from '../text/nameMatching';

const SEED_COUNT = 1000;
/** Whole sentences, up to about 280 characters. */
const OPENING = /^.{0,280}[.!?][”’]?(?= |$)|^.{0,280}(?= |$)/;

function getSeed({ seed }: Slots, { getRandom }: CommandTurn): number {
  return seed ? Number(seed) : Math.floor(getRandom() * SEED_COUNT);
}

/** Tries the whole subject, then each of its words. */
function findReading(
  collection: 'story' | 'speech',
  subject: string,
  seed: number,
  { tools, content }: CommandTurn,
): Reading | undefined {
  const words = listNameWords(subject)
    .filter(word => !content.lexicon.functionWords.has(word))
    .map(word => word.replace(/(?<=\w{3})s$/, ''));
  return [words.join(' '), ...words]
    .filter(Boolean)
    .flatMap(
      query => tools.library.pickReading(collection, seed, query) ?? [],
    )[0];
}

function presentReading(
  replyId: ReplyId,
  { location, title, readingMinutes }: Reading,
  seed: number,
  opening?: string,
): CommandResult {
  return {
    replyId,
    values: { title, opening },
    cards: [{ type: 'reading', location, title, readingMinutes }],
    suggestions: ['Another one'],
    isRepeatable: true,
    nextSlots: { seed: String(seed + 1) },
  };
}

async function tellStory(
  slots: Slots,
  turn: CommandTurn,
): Promise<CommandResult | undefined> {
  const { library } = turn.tools;
  const seed = getSeed(slots, turn);
  const requestedStory = findReading('story', slots.subject ?? '', seed, turn);
  const story = requestedStory ?? library.pickReading('story', seed);
  if (!story) {
    return undefined;
  }
  const { text } = await library.quotePassage({
    ...story.location,
    verse: 1,
    endVerse: 2,
  });
  const replyId =
    slots.subject && !requestedStory ? 'readings.otherStory' : 'readings.story';
  return presentReading(replyId, story, seed, OPENING.exec(text)?.[0]);
}

function offerSpeech(
  slots: Slots,
  turn: CommandTurn,
): CommandResult | undefined {
  const seed = getSeed(slots, turn);
  const speech =
    findReading('speech', slots.subject ?? '', seed, turn) ??
    turn.tools.library.pickReading('speech', seed);
  return speech ? presentReading('readings.speech', speech, seed) : undefined;
}

function continueReading(
  _: Slots,
  turn: CommandTurn,
): CommandResult | undefined {
  const [card] = listRecentCards(turn);
  return card?.type === 'reading'
    ? {
        replyId: 'readings.readOn',
        values: { title: card.title },
        cards: [card],
      }
    : undefined;
}

export const readings: Command = {
  kind: 'command',
  handlers: {
    story: tellStory,
    speech: offerSpeech,
    continue: continueReading,
  },
};
