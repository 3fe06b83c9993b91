import { z } from 'zod';
import {
  getSectionKey,
  NON_NOUN_MARK,
  type DictionaryData,
  type DictionarySense,
} from '../../../src/features/chat/engine/commands/knowledge/dictionary';
import {
  encodeWords,
  MAX_VOCABULARY_SIZE,
} from '../../../src/features/chat/engine/commands/knowledge/wordCodes';
import { readYaml } from '../commands/readYaml';
import { sortByFrequency } from '../commands/sortByFrequency';
import { MIN_COMMON_TAG_COUNT, selectHeadwords, sortSenses } from './headwords';
import type { Sense } from './wordNet';

/** Returns the first clause of the gloss, without examples and asides. */
function formatDefinition({ gloss, partOfSpeech }: Sense): string {
  const [clause = ''] = gloss
    .replace(/\([^)]*\)/g, '')
    .split(/[;:"]| - |--|,? e\.g\./);
  // Hermes stores a string with any other character in two bytes per character.
  const definition = clause
    .replace(/`/g, "'")
    .replace(/[^ -{]/g, '')
    .replace(/ +(?=[ ,])|^[ ,]+|[ ,.]+$/g, '')
    .trim();
  return definition && partOfSpeech === 'verb'
    ? `to ${definition.replace(/^to /, '')}`
    : definition;
}

function isNoun({ partOfSpeech }: Sense): boolean {
  return partOfSpeech === 'noun';
}

/** Returns the most frequent sense, then the main noun sense or else one that is nearly as frequent. */
function selectSenses(senses: Sense[]): Sense[] {
  const [first, ...others] = sortSenses(senses.filter(formatDefinition));
  if (!first) {
    return [];
  }
  const second =
    (isNoun(first)
      ? undefined
      : others.find(sense => isNoun(sense) && sense.tagCount > 0)) ??
    others.find(
      ({ tagCount }) =>
        tagCount >= MIN_COMMON_TAG_COUNT && tagCount * 2 >= first.tagCount,
    );
  return second ? [first, second] : [first];
}

function listWordNetEntries(): [string, DictionarySense[]][] {
  return selectHeadwords()
    .filter(([, senses]) => senses.some(formatDefinition))
    .map(([word, senses]) => [
      word,
      selectSenses(senses).map(sense => ({
        definition: formatDefinition(sense),
        isNoun: isNoun(sense),
      })),
    ]);
}

function listOwnEntries(): [string, DictionarySense[]][] {
  const definitions = readYaml(
    'words/definitions.yaml',
    z.record(z.string(), z.string().regex(/^[ -|]+$/)),
  );
  return Object.entries(definitions).map(([word, text]) => [
    word,
    text.split('|').map(definition => ({ definition, isNoun: true })),
  ]);
}

export function buildDictionary(): DictionaryData {
  const entries = new Map([...listWordNetEntries(), ...listOwnEntries()]);
  const definitionWords = [...entries.values()]
    .flat()
    .flatMap(({ definition }) => definition.split(' '));
  const vocabulary = sortByFrequency(definitionWords).slice(
    0,
    MAX_VOCABULARY_SIZE,
  );
  const indexesByWord = new Map(vocabulary.map((word, index) => [word, index]));
  const sections: DictionaryData['sections'] = {};
  for (const [word, senses] of entries) {
    const key = getSectionKey(word);
    const fields = senses.map(
      sense =>
        (sense.isNoun ? '' : NON_NOUN_MARK) +
        encodeWords(sense.definition, indexesByWord),
    );
    sections[key] =
      `${sections[key] ?? ''}\n${[word.slice(key.length), ...fields].join('|')}`;
  }
  const singulars = readYaml(
    'words/irregularPlurals.yaml',
    z.record(z.string(), z.string()),
  );
  return {
    vocabulary: vocabulary.join(' '),
    sections,
    irregularPlurals: Object.entries(singulars),
  };
}
