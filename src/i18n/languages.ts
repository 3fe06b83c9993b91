export const LANGUAGES = ['en', 'fr', 'es', 'ar'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

/**
 * Returns the BCP 47 tag of the interface. A matching tag of the phone is
 * preferred, because its region selects the date and number formats.
 */
export function resolveLanguageTag(
  preference: LanguagePreference,
  deviceTags: string[],
): string {
  const languages: readonly string[] =
    preference === 'system' ? LANGUAGES : [preference];
  const deviceTag = deviceTags.find(tag =>
    languages.includes(tag.replace(/-.*/, '')),
  );
  return deviceTag ?? (preference === 'system' ? 'en' : preference);
}
