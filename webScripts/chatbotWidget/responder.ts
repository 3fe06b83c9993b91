import { alignTokens, hasUnknownSubject } from './alignTokens';
import {
  CONTENT_WEIGHT,
  splitWords,
  tokenizeText,
  type TokenWeights,
} from './tokenize';
import { CLOSINGS, FUNCTION_WORDS, GREETINGS } from './vocabulary';

const MESSAGE_COVERAGE_SHARE = 0.6;
/** Above the score of "How much is rice?" against "How much is delivery?". */
const MIN_ANSWER_SCORE = 0.48;
/** Above the score of "Can I smoke in the room?" against "How much is a room?". */
const MIN_UNKNOWN_SUBJECT_SCORE = 0.6;
const MAX_SUGGESTION_COUNT = 5;

export interface QuestionPair {
  q: string;
  a: string;
}

export interface StandardReplies {
  greeting: string;
  closing: string;
  fallback: string;
}

export interface Reply {
  text: string;
  /** The known question that a rewording matched. Showing it keeps a mismatched "Yes" from misleading. */
  matchedQuestion?: string;
  /** Known questions to offer, closest first. Empty when `text` is an answer. */
  suggestions: string[];
}

interface IndexedPair extends QuestionPair {
  questionTokens: TokenWeights;
  answerTokens: TokenWeights;
}

/** Returns a function that replies to a visitor's message. An empty message gets the greeting. */
export function createResponder(
  pairs: QuestionPair[],
  standardReplies: StandardReplies,
): (message: string) => Reply {
  const indexedPairs = pairs.map(pair => ({
    ...pair,
    questionTokens: tokenizeText(pair.q),
    answerTokens: tokenizeText(pair.a),
  }));

  const knownTokens: TokenWeights = new Map(
    indexedPairs.flatMap(pair => [
      ...pair.questionTokens,
      ...pair.answerTokens,
    ]),
  );

  return message => {
    const exactPair = pairs.find(({ q }) => q === message);
    if (exactPair) {
      return { text: exactPair.a, suggestions: [] };
    }
    if (isClosing(message)) {
      return { text: standardReplies.closing, suggestions: [] };
    }
    const messageTokens = alignTokens(tokenizeText(message), knownTokens);
    const matches = indexedPairs
      .map(pair => ({ pair, score: scorePair(pair, messageTokens) }))
      .sort((first, second) => second.score - first.score);
    const [best, runnerUp] = matches;
    const isAmbiguous = best?.score === runnerUp?.score;
    const minScore = hasUnknownSubject(messageTokens, knownTokens)
      ? MIN_UNKNOWN_SUBJECT_SCORE
      : MIN_ANSWER_SCORE;
    if (best && best.score >= minScore && !isAmbiguous) {
      return {
        text: best.pair.a,
        matchedQuestion: best.pair.q,
        suggestions: [],
      };
    }
    return {
      text: standardReplies[isGreeting(message) ? 'greeting' : 'fallback'],
      suggestions: matches
        .slice(0, MAX_SUGGESTION_COUNT)
        .map(({ pair }) => pair.q),
    };
  };
}

function isGreeting(message: string): boolean {
  return splitWords(message).every(word => GREETINGS.includes(word));
}

function isClosing(message: string): boolean {
  // Elsewhere, "much" asks for a price.
  const words = splitWords(message.replace(/(so|very) much/i, '')).filter(
    word => !FUNCTION_WORDS.includes(word),
  );
  return words.length > 0 && words.every(word => CLOSINGS.includes(word));
}

/** Blends how much of the message the pair contains with how much of its question the message contains. */
function scorePair(
  { questionTokens, answerTokens }: IndexedPair,
  messageTokens: TokenWeights,
): number {
  const messageCoverage = measureCoverage(
    messageTokens,
    token =>
      questionTokens.has(token) || answerTokens.get(token) === CONTENT_WEIGHT,
  );
  const questionCoverage = measureCoverage(questionTokens, token =>
    messageTokens.has(token),
  );
  return (
    MESSAGE_COVERAGE_SHARE * messageCoverage +
    (1 - MESSAGE_COVERAGE_SHARE) * questionCoverage
  );
}

/** Returns the covered fraction of the total weight of `tokens`. */
function measureCoverage(
  tokens: TokenWeights,
  isCovered: (token: string) => boolean,
): number {
  let totalWeight = 0;
  let coveredWeight = 0;
  tokens.forEach((weight, token) => {
    totalWeight += weight;
    coveredWeight += isCovered(token) ? weight : 0;
  });
  return totalWeight === 0 ? 0 : coveredWeight / totalWeight;
}
