/** Code units from here on are surrogates, which do not survive UTF-8. */
const INTEGER_LIMIT = 0xd800;

/**
 * Integers as the code units of a string, which loads faster than an array and
 * takes less than half the bytecode. `charCodeAt` reads one.
 */
export type PackedIntegers = string;

export function packIntegers(integers: number[]): PackedIntegers {
  if (integers.some(integer => integer < 0 || integer >= INTEGER_LIMIT)) {
    throw new RangeError(`integers must be from 0 to ${INTEGER_LIMIT - 1}`);
  }
  return integers.map(integer => String.fromCharCode(integer)).join('');
}

export function unpackIntegers(packedIntegers: PackedIntegers): number[] {
  return packedIntegers.split('').map(character => character.charCodeAt(0));
}
