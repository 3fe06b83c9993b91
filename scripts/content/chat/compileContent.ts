import { stemmer } from 'stemmer';
import type {
  ChatContentData,
  ReplySet,
} from '../../../src/features/chat/engine/contentTypes';
import { extractCrisisTokens } from '../../../src/features/chat/engine/matching/crisisProbability';
import {
  createTokenizer,
  type TokenizerData,
} from '../../../src/features/chat/engine/matching/tokenizer';
import {
  normalizeText,
  splitWords,
} from '../../../src/features/chat/engine/text/normalization';
import { buildIntentIndex } from './buildIntentIndex';
import { buildLexicon } from './buildLexicon';
import {
  buildRules,
  expandVocabulary,
  translateExpressions,
} from './buildRules';
import type { ChatSources } from './readSources';
import { trainCrisisWeights, type TrainingExample } from './trainCrisisWeights';

/** Keeps the crisis examples from being outweighed by the many patterns. */
const CRISIS_EXAMPLE_IMPORTANCE = 8;
const ORDINARY_EXAMPLE_IMPORTANCE = 4;

function buildTokenizerData({
  synonyms,
  vocabulary,
}: ChatSources): TokenizerData {
  return {
    synonyms: [...synonyms].map(([word, synonym]) => [
      stemmer(word),
      stemmer(synonym),
    ]),
    padding: translateExpressions(['<padding>'], vocabulary),
  };
}

function listContentWords({
  intents,
  ruleGroups,
  crisisExamples,
  spellings,
  vocabulary,
}: ChatSources): string[] {
  const sentences = [
    ...intents.flatMap(({ patterns }) => patterns),
    ...crisisExamples.crisis,
  ];
  // A name that is not listed must not be "repaired" to one that is.
  const wordLists = { ...vocabulary, firstName: [] };
  const ruleWords = ruleGroups
    .flatMap(([, rules]) => rules)
    .flatMap(({ match = [] }) => [
      ...new Set(splitWords(expandVocabulary(match.join(' '), wordLists))),
    ]);
  return [
    ...sentences.flatMap(sentence => normalizeText(sentence, spellings)),
    ...ruleWords,
  ];
}

function listTrainingExamples(sources: ChatSources): TrainingExample[] {
  const { intents, crisisExamples, spellings } = sources;
  const tokenizer = createTokenizer(buildTokenizerData(sources));
  const patterns = intents.flatMap(intent => intent.patterns);
  // Patterns are short, so without these, length itself would suggest a crisis.
  const longSentences = intents.map(intent =>
    intent.patterns.slice(-3).join(' and '),
  );
  const createExamples = (
    texts: string[],
    isCrisis: boolean,
    importance: number,
  ) =>
    texts.map(text => ({
      tokens: extractCrisisTokens(normalizeText(text, spellings), tokenizer),
      isCrisis,
      importance,
    }));
  return [
    ...createExamples(crisisExamples.crisis, true, CRISIS_EXAMPLE_IMPORTANCE),
    ...createExamples(
      crisisExamples.ordinary,
      false,
      ORDINARY_EXAMPLE_IMPORTANCE,
    ),
    ...createExamples([...patterns, ...longSentences], false, 1),
  ];
}

function listReplySets({
  intents,
  ruleGroups,
  reminders,
}: ChatSources): ReplySet[] {
  const otherSources = [
    ...ruleGroups.flatMap(([, rules]) => rules),
    ...reminders,
  ];
  return [
    ...intents.map(({ patterns, ...replySet }) => replySet),
    ...otherSources.flatMap(({ id, replies, followUp }) =>
      replies ? { id, replies, followUp } : [],
    ),
  ];
}

export function compileContent(sources: ChatSources): ChatContentData {
  const { intents, ruleGroups, reminders, spellings, vocabulary } = sources;
  const normalizedIntents = intents.map(({ id, patterns }) => ({
    id,
    patterns: patterns.map(pattern => normalizeText(pattern, spellings)),
  }));
  const ruleEntries = ruleGroups.map(([name, rules]) => [
    name,
    buildRules(name, rules, vocabulary),
  ]);
  return {
    lexicon: buildLexicon(listContentWords(sources), spellings, vocabulary),
    intentIndex: buildIntentIndex(
      normalizedIntents,
      buildTokenizerData(sources),
    ),
    replySets: listReplySets(sources),
    rules: Object.fromEntries(ruleEntries),
    reminders: reminders.map(({ replies, followUp, ...reminder }) => reminder),
    crisisWeights: trainCrisisWeights(listTrainingExamples(sources)),
  };
}
