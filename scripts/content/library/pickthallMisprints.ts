/** Evident misprints in the electronic text, each with its correction. The translator's wording and spelling are kept. */
const MISPRINTS = {
  'and their shall no fear': 'and there shall no fear', // 2:274
  'Alim. Lam.': 'Alif. Lam.', // 3:1
  'verily is, is the Mighty': 'verily is the Mighty', // 3:62
  'the poordue': 'the poor-due', // 4:77, 5:55
  'O MUhammad': 'O Muhammad', // 4:88
  'will nor be opened not will': 'will not be opened nor will', // 7:40
  'Thou are the': 'Thou art the', // 11:45
  'messengers cam unto': 'messengers came unto', // 11:69
  'And And when': 'And when', // 12:22
  'is no a human': 'is not a human', // 12:31
  'upon throne therein': 'upon thrones therein', // 18:31
  'returned. $$A': 'returned.', // 22:76
  'own own folk': 'own folk', // 24:12
  'concerning his partners': 'concerning his parents', // 31:14
  'red-hotfire': 'red-hot fire', // 37:97
  ' wordly ': ' worldly ', // 47:36, 74:6
};

export function correctMisprints(text: string): string {
  return Object.entries(MISPRINTS).reduce(
    (result, [misprint, correction]) => result.replace(misprint, correction),
    text,
  );
}
