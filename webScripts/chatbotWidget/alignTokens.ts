import { CONTENT_WEIGHT, getToken, type TokenWeights } from './tokenize';

/** A token that no pair contains is more often detail than a different subject. */
const UNKNOWN_TOKEN_FACTOR = 0.45;
const MIN_VARIANT_LENGTH = 5;

/** Replaces each misspelt or inflected token with the known one, and reduces the weight of unknown tokens. */
export function alignTokens(
  messageTokens: TokenWeights,
  knownTokens: TokenWeights,
): TokenWeights {
  const alignedTokens: TokenWeights = new Map();
  messageTokens.forEach((weight, token) => {
    if (knownTokens.has(token)) {
      alignedTokens.set(token, weight);
      return;
    }
    const variant = findVariant(token, knownTokens);
    if (variant) {
      const variantToken = getToken(variant);
      alignedTokens.set(variantToken, knownTokens.get(variantToken) ?? weight);
    } else {
      alignedTokens.set(token, weight * UNKNOWN_TOKEN_FACTOR);
    }
  });
  return alignedTokens;
}

/** Returns whether the result of `alignTokens` has a content word that no pair contains. */
export function hasUnknownSubject(
  alignedTokens: TokenWeights,
  knownTokens: TokenWeights,
): boolean {
  return [...alignedTokens].some(
    ([token, weight]) =>
      !knownTokens.has(token) &&
      weight >= CONTENT_WEIGHT * UNKNOWN_TOKEN_FACTOR,
  );
}

function findVariant(
  token: string,
  knownTokens: TokenWeights,
): string | undefined {
  if (token.length < MIN_VARIANT_LENGTH || /\d/.test(token)) {
    return undefined;
  }
  for (const knownToken of knownTokens.keys()) {
    const isCandidate =
      knownToken.length >= MIN_VARIANT_LENGTH && knownToken[0] === token[0];
    if (isCandidate && areVariants(token, knownToken)) {
      return knownToken;
    }
  }
  return undefined;
}

/** Returns whether one token is a prefix of the other, or one insertion, substitution or transposition away. */
function areVariants(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index++;
  }
  const firstRest = first.slice(index);
  const secondRest = second.slice(index);
  return (
    firstRest === '' ||
    secondRest === '' ||
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest.replace(/^(.)(.)/, '$2$1') === secondRest
  );
}
