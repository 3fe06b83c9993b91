const END_OF_AYAH = '\u06dd';
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

function formatWithDigits(value: number, digits: string): string {
  return String(value).replace(/\d/g, digit => digits.charAt(Number(digit)));
}

/** React Native has no style that raises nested text, so the characters themselves are raised. */
export function formatSuperscript(verse: number): string {
  return formatWithDigits(verse, SUPERSCRIPT_DIGITS);
}

/** Returns the characters that the Qur'an font draws as a numbered medallion. */
export function formatAyahMedallion(ayah: number): string {
  return END_OF_AYAH + formatWithDigits(ayah, ARABIC_DIGITS);
}
