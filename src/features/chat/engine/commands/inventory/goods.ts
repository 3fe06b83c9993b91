import { getPhraseExpression, isPhrase } from '../commandContent';
import { formatNumber } from '../text/formatting';
import { replaceNumberWords } from '../text/numberWords';

const UNIT = '(?:(?:<packaging>|<measure>|<piece>)(?:e?s)?|loaves)';
const AMOUNT = '(-?\\d+(?:\\.\\d+)?)';
const LEADING_QUANTITY = `^${AMOUNT}(?: ?x)?(?: more)?(?: ?(${UNIT}))?(?: more)?(?: of)?(?: (.+))?$`;
const TRAILING_QUANTITY = `^(.+?)[,:]? (?:- |x ?|by |with )?${AMOUNT}(?: ?(${UNIT}))?$`;
const LEADING_UNIT = `^(?:some |a few )?(${UNIT})(?: of (.+))?$`;
const WHOLE_STOCK = /^all (?:of )?(.+)/;
/** A buyer, a price or a time. */
const CIRCUMSTANCE =
  /,? (?:(?:to|for|at|from|worth) |[@₦$]|\d+ (?:naira|cedi|rupee|shilling|dollar|each)|on credit|today|yesterday|this (?:morning|afternoon|evening)|just now|now$|already$|so far).*/;
const LINE_SEPARATOR =
  /(?:,? (?:(?:and|&|plus|then|also) )+|, ?(?!\d+ ?(?:kg|g|l|ml|cl)$))(?=\d|an? )/;
/** The middle of "2 soap and I sold 3 rice". */
const REPEATED_VERB =
  /[,.;]?(?: (?:and|then|also|i|we))* (?:sold|bought|received|restocked) (?=\d|an? )/g;
/** The space in "2 soap 3 rice". */
const UNMARKED_LINE_BREAK =
  /(?<=^\d.* [a-z]{4,}) (?=\d+ (?!lit|kilo|gram)[a-z]{3})/;

/** One entry of text such as "3 bags of rice and 2 soap". */
export interface GoodsLine {
  /** The entry with its quantity, which may instead be part of a name such as "Rice 50 kg". */
  text: string;
  /** Empty when the entry refers to the item last mentioned. */
  name: string;
  quantity?: number | 'all';
  unit?: string;
}

function parseLine(entry: string): GoodsLine {
  const text = entry
    .replace(/^(?:another|about|only|like|just) (?=\d)/, '')
    .replace(/^(?:half(?: an?)?|1\/2) /, '0.5 ')
    .replace(/^(?:an?|another) (?!few |lot |little )/, '1 ');
  const leading = getPhraseExpression(LEADING_QUANTITY).exec(text);
  if (leading) {
    return {
      text,
      quantity: Number(leading[1]),
      unit: leading[2],
      name: leading[3] ?? '',
    };
  }
  const trailing = getPhraseExpression(TRAILING_QUANTITY).exec(text);
  if (trailing) {
    return {
      text,
      name: trailing[1] ?? '',
      quantity: Number(trailing[2]),
      unit: trailing[3],
    };
  }
  const wholeStockName = WHOLE_STOCK.exec(text)?.[1];
  return {
    text,
    ...splitUnit(wholeStockName ?? text),
    quantity: wholeStockName ? 'all' : undefined,
  };
}

/** Splits text such as "bags of rice". */
export function splitUnit(text: string): { name: string; unit?: string } {
  const match = getPhraseExpression(LEADING_UNIT).exec(text);
  return match ? { unit: match[1], name: match[2] ?? '' } : { name: text };
}

export function parseGoods(typedText: string): GoodsLine[] {
  return replaceNumberWords(typedText)
    .replace(/(\d) and (?:a )?half/g, '$1.5')
    .replace(REPEATED_VERB, ' and ')
    .split(LINE_SEPARATOR)
    .flatMap(entry =>
      entry.replace(CIRCUMSTANCE, '').split(UNMARKED_LINE_BREAK),
    )
    .map(parseLine);
}

function normalizeUnit(unit: string): string {
  return unit
    .toLowerCase()
    .replace('loaves', 'loaf')
    .replace(/(?<=x|ch)es$|s$/, '')
    .replace(/^(litre|liter)$/, 'l')
    .replace(/^kilo(gram)?$/, 'kg')
    .replace(/^(packet|pkt)$/, 'pack')
    .replace(/^ctn$/, 'carton')
    .replace(/^can$/, 'tin');
}

/** Returns whether a count in `spokenUnit` is also a count in `itemUnit`, which may be empty. */
export function isSameUnit(spokenUnit: string, itemUnit: string): boolean {
  const unit = normalizeUnit(spokenUnit);
  return itemUnit
    ? unit === normalizeUnit(itemUnit) || isPhrase('piece', unit)
    : !isPhrase('multipack', unit);
}

/** "Bar soap" names the unit "bars". "Rice, 50 kg" names only a size. */
export function isUnitInName(spokenUnit: string, itemName: string): boolean {
  return itemName
    .replace(/\d ?[a-z]+/gi, '')
    .split(/\W+/)
    .some(word => normalizeUnit(word) === normalizeUnit(spokenUnit));
}

/** Leaves a unit as it is unless it is a known English noun. */
export function pluralizeUnit(unit: string): string {
  const isNoun = isPhrase('packaging', unit) || isPhrase('piece', unit);
  return isNoun
    ? `${unit
        .replace(/(x|ch)$/, '$1e')
        .replace(/f$/, 've')
        .replace(/py$/, 'pie')}s`
    : unit;
}

export function formatQuantity(quantity: number, unit: string): string {
  return `${formatNumber(quantity)} ${quantity === 1 ? unit : pluralizeUnit(unit)}`.trim();
}
