import { isKnownWord, type Lexicon } from './lexicon';
import { expandSpellings } from './normalization';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';
const SIMILAR_SOUNDS = ['aeiouy', 'csz', 'ck'];
const REPAIRABLE_WORD = /^[a-z]{3,20}$/;
/** A short word is one edit from many, so it is repaired only to a common one. */
const MAX_SHORT_WORD_LENGTH = 4;
const COMMON_WORD_COUNT = 20;
/** Bounds the time spent on a long message in another language. */
const MAX_REPAIR_COUNT = 16;

/** Returns the letters that `letter` is plausibly typed in place of. */
function listConfusableLetters(letter: string): string[] {
  const keyIndex = KEYBOARD_ROWS.indexOf(letter);
  const adjacentKeys = KEYBOARD_ROWS.substring(keyIndex - 1, keyIndex + 2);
  const sounds = SIMILAR_SOUNDS.filter(group => group.includes(letter));
  return [...adjacentKeys.trim(), ...sounds.join('')];
}

function listSingleEdits(word: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index < word.length; index++) {
    const head = word.slice(0, index);
    const letter = word.charAt(index);
    const tail = word.slice(index + 1);
    edits.push(head + tail, head + tail.charAt(0) + letter + tail.slice(1));
    for (const replacement of listConfusableLetters(letter)) {
      edits.push(head + replacement + tail);
    }
    for (const insertion of LETTERS) {
      edits.push(head + letter + insertion + tail);
    }
  }
  return edits;
}

function findMostFrequentWord(
  candidates: string[],
  lexicon: Lexicon,
  minCount = 1,
): string | undefined {
  const getCount = (word: string) => lexicon.wordCounts.get(word) ?? 0;
  return candidates
    .filter(word => word.length > 2 && getCount(word) >= minCount)
    .sort((first, second) => getCount(second) - getCount(first))[0];
}

function repairWord(word: string, lexicon: Lexicon): string {
  const withDoubleLetters = word.replace(/([a-z])\1{2,}/g, '$1$1');
  const shortenedWords = [
    withDoubleLetters,
    word.replace(/([a-z])\1{2,}/g, '$1'),
    word.replace(/([a-z])\1+$/, '$1'),
  ];
  const shortenedWord =
    findMostFrequentWord(shortenedWords, lexicon) ??
    shortenedWords.find(candidate => isKnownWord(candidate, lexicon));
  if (shortenedWord || !REPAIRABLE_WORD.test(withDoubleLetters)) {
    return shortenedWord ?? word;
  }
  const minCount = word.length <= MAX_SHORT_WORD_LENGTH ? COMMON_WORD_COUNT : 1;
  return (
    findMostFrequentWord(
      listSingleEdits(withDoubleLetters),
      lexicon,
      minCount,
    ) ?? word
  );
}

/**
 * Replaces each unknown word with a content word that differs by one edit or by
 * repeated letters ("hellooo"). English words are never changed.
 */
export function repairTypos(words: string[], lexicon: Lexicon): string[] {
  const unknownWords = new Set(
    words.filter(word => !isKnownWord(word, lexicon)),
  );
  const repairs = new Map(
    [...unknownWords]
      .slice(0, MAX_REPAIR_COUNT)
      .map(word => [word, repairWord(word, lexicon)]),
  );
  return expandSpellings(
    words.map(word => repairs.get(word) ?? word),
    lexicon.spellings,
  );
}
