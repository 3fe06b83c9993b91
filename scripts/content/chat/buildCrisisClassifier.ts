import type { ChatContentData } from '../../../src/features/chat/engine/contentTypes';
import { extractCrisisTokens } from '../../../src/features/chat/engine/matching/crisisProbability';
import {
  createTokenizer,
  type TokenizerData,
} from '../../../src/features/chat/engine/matching/tokenizer';
import { normalizeText } from '../../../src/features/chat/engine/text/normalization';
import { packMap } from '../../../src/features/chat/engine/text/packedMap';
import { expandTemplate } from './expandPhrasings';
import type { ChatSources } from './readSources';
import { trainCrisisWeights } from './trainCrisisWeights';

/** Keeps the examples from being outweighed by the many patterns. */
const EXAMPLE_IMPORTANCE = 8;
const PATTERN_IMPORTANCE = 3;
/** Their replies can mention danger, so they are no examples of ordinary text. */
const SENSITIVE_INTENT =
  /^(feelings|grief|health|love|family|friends|rudeness)\./;

export function buildCrisisClassifier(
  { intents, crisisExamples, crisisConcepts, spellings }: ChatSources,
  tokenizerData: TokenizerData,
): Pick<ChatContentData, 'crisisConcepts' | 'crisisWeights'> {
  const tokenizer = createTokenizer(tokenizerData);
  const conceptsByStem = new Map(
    [...crisisConcepts].map(([word, name]) => [tokenizer.getStem(word), name]),
  );
  const createExamples = (
    templates: string[],
    isCrisis: boolean,
    importance: number,
  ) =>
    templates.map(expandTemplate).flatMap(texts =>
      texts.map(text => ({
        tokens: extractCrisisTokens(
          normalizeText(text, spellings),
          tokenizer,
          conceptsByStem,
        ),
        isCrisis,
        // The texts of one template are too alike to count in full.
        importance: importance / Math.sqrt(texts.length),
      })),
    );
  const patterns = intents.flatMap(intent => intent.patterns);
  // Patterns are short, so without these, length itself would suggest a crisis.
  const longSentences = intents.map(intent =>
    intent.patterns.slice(-3).join(' and '),
  );
  const replyTexts = intents
    .filter(({ id }) => !SENSITIVE_INTENT.test(id))
    .flatMap(({ replies }) => replies.map(({ text }) => text));
  const weights = trainCrisisWeights([
    ...createExamples(crisisExamples.crisis, true, EXAMPLE_IMPORTANCE),
    ...createExamples(crisisExamples.ordinary, false, EXAMPLE_IMPORTANCE),
    ...createExamples(
      [...patterns, ...longSentences, ...replyTexts],
      false,
      PATTERN_IMPORTANCE,
    ),
  ]);
  return {
    crisisConcepts: packMap(conceptsByStem),
    crisisWeights: packMap(weights),
  };
}
