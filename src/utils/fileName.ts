// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_STEM_LENGTH = 55;

/** Returns a file name for a shared file that is valid on every common file system. */
export function createFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}_-]+/gu) ?? ['Mynah'];
  const stem = [...words.join(' ')].slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${stem}.${extension}`;
}
