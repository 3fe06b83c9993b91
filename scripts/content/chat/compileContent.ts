import { stemmer } from 'stemmer';
import type { ChatContentData } from '../../../src/features/chat/engine/contentTypes';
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

export function compileContent({
  intents,
  ruleGroups,
  reminders,
  spellings,
  synonyms,
  vocabulary,
}: ChatSources): ChatContentData {
  const normalizedIntents = intents.map(({ id, patterns }) => ({
    id,
    patterns: patterns.map(pattern => normalizeText(pattern, spellings)),
  }));
  const allRules = ruleGroups.flatMap(([, rules]) => rules);
  const contentWords = [
    ...normalizedIntents.flatMap(({ patterns }) => patterns.flat()),
    ...allRules.flatMap(({ match = [] }) => [
      ...new Set(splitWords(expandVocabulary(match.join(' '), vocabulary))),
    ]),
  ];
  const ruleEntries = ruleGroups.map(([name, rules]) => [
    name,
    buildRules(name, rules, vocabulary),
  ]);
  return {
    lexicon: buildLexicon(contentWords, spellings, vocabulary),
    intentIndex: buildIntentIndex(normalizedIntents, {
      synonyms: [...synonyms].map(([word, synonym]) => [
        stemmer(word),
        stemmer(synonym),
      ]),
      padding: translateExpressions(['<padding>'], vocabulary),
    }),
    replySets: [
      ...intents.map(({ patterns, ...replySet }) => replySet),
      ...[...allRules, ...reminders].flatMap(({ id, replies, followUp }) =>
        replies ? { id, replies, followUp } : [],
      ),
    ],
    rules: Object.fromEntries(ruleEntries),
    reminders: reminders.map(({ replies, followUp, ...reminder }) => reminder),
  };
}
