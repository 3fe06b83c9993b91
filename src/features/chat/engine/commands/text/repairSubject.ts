import { isKnownWord, type Lexicon } from '../../text/lexicon';
import { splitWords } from '../../text/normalization';
import { repairTypos } from '../../text/typoRepair';
import { findSimilarEntry } from '../knowledge/dictionary';

/** Returns the lowercase words of a subject, such as "patiance", with their typos repaired. */
export function repairSubject(typedSubject: string, lexicon: Lexicon): string {
  return repairTypos(splitWords(typedSubject), lexicon)
    .map(word =>
      isKnownWord(word, lexicon)
        ? word
        : (findSimilarEntry(word)?.word ?? word),
    )
    .join(' ');
}
