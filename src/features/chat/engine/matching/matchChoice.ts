import { stemmer } from 'stemmer';
import type { FollowUp, Reply } from '../contentTypes';
import type { Lexicon } from '../text/lexicon';
import { normalizeText } from '../text/normalization';
import { markNegatedWords } from './negation';

const ARTICLES = ['a', 'an', 'the'];

interface ChoiceMatch {
  replies: Reply[];
  /** The message has no topic besides the keyword. */
  isWholeMessage: boolean;
  /** The message is the keyword alone. */
  isExact: boolean;
}

/** Returns the choice with the longest keyword that `words` have unnegated. */
export function matchChoice(
  words: string[],
  { choices = [] }: FollowUp,
  lexicon: Lexicon,
): ChoiceMatch | undefined {
  const stems = words.map(stemmer);
  const negatedFlags = markNegatedWords(words);
  const containsKeyword = (keywordStems: string[]) =>
    stems.some(
      (_, start) =>
        !negatedFlags[start] &&
        keywordStems.every((stem, offset) => stems[start + offset] === stem),
    );
  const [best] = choices
    .flatMap(({ keywords, replies }) =>
      keywords.map(keyword => ({
        replies,
        keywordStems: normalizeText(keyword, lexicon.spellings).map(stemmer),
      })),
    )
    .filter(({ keywordStems }) => containsKeyword(keywordStems))
    .sort(
      (first, second) => second.keywordStems.length - first.keywordStems.length,
    );
  return (
    best && {
      replies: best.replies,
      isExact: words.length === best.keywordStems.length,
      isWholeMessage: words.every(
        word =>
          best.keywordStems.includes(stemmer(word)) ||
          lexicon.functionWords.has(word) ||
          ARTICLES.includes(word),
      ),
    }
  );
}
