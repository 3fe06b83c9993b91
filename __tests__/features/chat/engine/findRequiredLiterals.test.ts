import { findRequiredLiterals } from '../../../../scripts/content/chat/findRequiredLiterals';

test.each([
  ['takes every alternative', '(?:joke|riddle)', ['joke', 'riddle']],
  ['takes the rarest part of a sequence', '(?:a|an) riddle', [' riddle']],
  ['skips an optional group', '(?:enormous )?cat', ['cat']],
  ['skips an optional character', 'jokes?', ['joke']],
  ['skips a lookahead', '(?!enormous)cat', ['cat']],
  ['requires nothing of a bare wildcard', '(?:cat|\\w+)', ['']],
])('%s', (_, source, expectedLiterals) => {
  expect(findRequiredLiterals(source)).toEqual(expectedLiterals);
});
