import {
  createDraft,
  isTranslatable,
  selectSource,
  selectTarget,
} from '../../../src/features/translate/draft';
import type { Draft } from '../../../src/features/translate/schemas';

function buildDraft(overrides: Partial<Draft>): Draft {
  return { ...createDraft('en'), ...overrides };
}

test.each([
  ['fr', 'de', 'fr'],
  ['auto', 'de', 'en'],
  ['auto', 'en', 'es'],
] as const)(
  'from %s to %s, choosing the target as the source sets the target to %s',
  (sourceLang, targetLang, expectedTarget) => {
    const draft = selectSource(
      buildDraft({ sourceLang, targetLang }),
      targetLang,
    );

    expect(draft).toMatchObject({
      sourceLang: targetLang,
      targetLang: expectedTarget,
    });
  },
);

test('choosing the source as the target swaps the languages', () => {
  const draft = selectTarget(
    buildDraft({ sourceLang: 'fr', targetLang: 'de' }),
    'fr',
  );

  expect(draft).toMatchObject({ sourceLang: 'de', targetLang: 'fr' });
});

test.each([
  ['it', ['it', 'fr', 'de', 'ar']],
  ['ar', ['ar', 'fr', 'de', 'hi']],
  ['auto', ['fr', 'de', 'ar', 'hi']],
] as const)(
  'keeps four distinct recent languages after choosing %s',
  (code, expectedCodes) => {
    const draft = buildDraft({ recentLangs: ['fr', 'de', 'ar', 'hi'] });

    expect(selectSource(draft, code).recentLangs).toEqual(expectedCodes);
  },
);

test.each([
  ['a', 5000, true],
  ['a', 5001, false],
  ['😀', 5000, true],
  [' \n', 3, false],
])(
  'isTranslatable(%j repeated %i times) is %s',
  (text, repeatCount, expected) => {
    expect(isTranslatable(text.repeat(repeatCount))).toBe(expected);
  },
);
