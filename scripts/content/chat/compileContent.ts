import { stemmer } from 'stemmer';
import type {
  ChatContentData,
  ReplySet,
} from '../../../src/features/chat/engine/contentTypes';
import type { TokenizerData } from '../../../src/features/chat/engine/matching/tokenizer';
import { normalizeText } from '../../../src/features/chat/engine/text/normalization';
import { buildCrisisClassifier } from './buildCrisisClassifier';
import { buildIntentIndex } from './buildIntentIndex';
import { buildLexicon } from './buildLexicon';
import {
  buildRules,
  expandVocabulary,
  translateExpression,
} from './buildRules';
import type { ChatSources } from './readSources';

/** In a rule, a word that is not a stem or an ending, as in `kill(s|ed)`. */
const WHOLE_WORD = /(?<![\w\\)\]])[a-z]+(?![\w\\([])/g;

function buildTokenizerData({
  synonyms,
  vocabulary,
}: ChatSources): TokenizerData {
  return {
    synonyms: [...synonyms].map(([word, synonym]) => [
      stemmer(word),
      stemmer(synonym),
    ]),
    padding: translateExpression('<padding>', vocabulary),
    stopStems: (vocabulary.stopWord ?? []).map(stemmer),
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
      ...new Set(
        expandVocabulary(match.join(' '), wordLists).match(WHOLE_WORD),
      ),
    ]);
  return [
    ...sentences.flatMap(sentence => normalizeText(sentence, spellings)),
    ...ruleWords,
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
  const tokenizerData = buildTokenizerData(sources);
  return {
    lexicon: buildLexicon(listContentWords(sources), spellings, vocabulary),
    intentIndex: buildIntentIndex(normalizedIntents, tokenizerData),
    replySets: listReplySets(sources),
    rules: Object.fromEntries(ruleEntries),
    reminders: reminders.map(({ replies, followUp, ...reminder }) => reminder),
    ...buildCrisisClassifier(sources, tokenizerData),
  };
}
