/** Returns whether one insertion, deletion, substitution or transposition turns `first` into `second`. */
export function isOneEditApart(first: string, second: string): boolean {
  if (first === second || Math.abs(first.length - second.length) > 1) {
    return false;
  }
  let index = 0;
  while (first[index] === second[index]) {
    index += 1;
  }
  const isTransposed =
    first[index] === second[index + 1] &&
    first[index + 1] === second[index] &&
    first.slice(index + 2) === second.slice(index + 2);
  return (
    isTransposed ||
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1)
  );
}
