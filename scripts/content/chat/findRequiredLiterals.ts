/** An escape, a character class or one character, with its quantifier. */
const TOKEN = /(\\.|\[[^\]]*\]|\(\?(:|<?[=!])|.)([?*+]|\{[\d,]+\})?\??/g;
const PLAIN_CHARACTER = /^[a-z\d ]$/;
const REQUIRED_GROUP_END = /^\)(\+|\{[1-9].*)?$/;

/** Estimates how often a text contains one of `literals`. */
function estimateFrequency(literals: string[]): number {
  return literals.reduce(
    (sum, literal) => sum + 6 ** -literal.trim().length,
    0,
  );
}

function selectRarest(candidates: string[][]): string[] {
  return candidates.reduce((rarest, literals) =>
    estimateFrequency(literals) < estimateFrequency(rarest) ? literals : rarest,
  );
}

/** Consumes `tokens` up to the next `|` or `)` of the current group. */
function parseSequence(tokens: string[]): string[] {
  const candidates: string[][] = [];
  let literal = '';
  while (!/^[|)]/.test(tokens[0] ?? ')')) {
    const token = tokens.shift() ?? '';
    if (PLAIN_CHARACTER.test(token)) {
      literal += token;
      continue;
    }
    candidates.push([literal]);
    literal = '';
    if (token.startsWith('(')) {
      const groupLiterals = parseAlternatives(tokens);
      if (REQUIRED_GROUP_END.test(tokens.shift() ?? '') && token === '(?:') {
        candidates.push(groupLiterals);
      }
    }
  }
  return selectRarest([...candidates, [literal]]);
}

function parseAlternatives(tokens: string[]): string[] {
  const literals = parseSequence(tokens);
  while (tokens[0] === '|') {
    tokens.shift();
    literals.push(...parseSequence(tokens));
  }
  return literals;
}

/**
 * Returns substrings, one of which is in every match of the regular expression
 * `source`. If it requires none, the result is the empty string alone.
 */
export function findRequiredLiterals(source: string): string[] {
  const literals = [...new Set(parseAlternatives(source.match(TOKEN) ?? []))];
  return literals.filter(literal =>
    literals.every(other => other === literal || !literal.includes(other)),
  );
}
