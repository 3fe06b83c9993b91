import { isPhrase } from '../commandContent';
import type { MatchedLine } from './movePlanning';

const POSSESSION = /^(my|his|her|their|your) /;

export function isGoods({ name, isCertain }: MatchedLine): boolean {
  return (
    isCertain || !(isPhrase('notStock', name) || isPhrase('pronoun', name))
  );
}

function isCountedItem({ quantity, isCertain }: MatchedLine): boolean {
  return isCertain && typeof quantity === 'number';
}

/** "I got a book" is ordinary talk, even for a bookseller. */
export function isBulkItem(line: MatchedLine): boolean {
  return (
    isCountedItem(line) && (line.quantity !== 1 || line.unit !== undefined)
  );
}

export function isDelivery(line: MatchedLine): boolean {
  return (
    isCountedItem(line) ||
    (line.quantity !== undefined && line.unit !== undefined && isGoods(line))
  );
}

/** "Sold 3 goats" and "sold rice" are sales. "Sold my soul" and "sold a car" are not, unless cars are in stock. */
export function isSale(line: MatchedLine): boolean {
  const { quantity, unit, isCertain, name } = line;
  if (quantity === undefined) {
    return isCertain && !POSSESSION.test(name);
  }
  return (
    isCertain ||
    (isGoods(line) &&
      (unit !== undefined || (quantity !== 1 && quantity !== 'all')))
  );
}

/** "I sold 3 stories" is news, unless it names a unit or resembles an item. */
export function isReportedSale(line: MatchedLine): boolean {
  return (
    isSale(line) && (line.unit !== undefined || line.candidates.length > 0)
  );
}
