import type { Unit } from 'convert';
import type { Command, CommandResult } from '../command';
import { getCommandContent } from '../commandContent';
import type { Slots } from '../commandState';
import { isOneEditApart } from '../text/editDistance';
import { formatNumber } from '../text/formatting';
import { replaceNumberWords } from '../text/numberWords';

const MEASUREMENT = /(-?\d*\.?\d+)(?:\/([1-9]\d*))? ?([^\d]+)/g;
const VOLUME_UNIT = /lit(re|er)|ml\b|cup|spoon|pint|quart|gallon/i;
const OUNCE = /(?:fl |fluid )?(?:ounces?|oz\b)/i;
const MIN_MISSPELT_LENGTH = 7;
const MIN_SIGNIFICANT_DIGIT_COUNT = 4;

interface Measurement {
  amount: number;
  /** A key of unitNames.yaml. */
  unit: string;
}

function findUnit(text: string): string | undefined {
  const name = text
    .toLowerCase()
    .replace(/°|\b(degrees?|deg|and|an?)\b/g, '')
    .trim();
  const entries = Object.entries(getCommandContent().unitNames);
  const entry =
    entries.find(([, names]) =>
      names.some(spelling => spelling === name || `${spelling}s` === name),
    ) ??
    entries.find(
      ([, names]) =>
        name.length >= MIN_MISSPELT_LENGTH &&
        names.some(spelling => isOneEditApart(spelling, name)),
    );
  return entry?.[0];
}

/** Parses text such as "a mile" or "5 feet 6 inches". Returns nothing unless all of it is understood. */
function parseMeasurements(typedText: string): Measurement[] {
  const text = replaceNumberWords(typedText)
    .replace(/^(?:a )?half (?:of )?/, '0.5 ')
    .replace(/^minus /, '-')
    .replace(/^(?=[a-z])/, '1 ');
  const matches = [...text.matchAll(MEASUREMENT)];
  const measurements = matches.flatMap(
    ([, numerator, denominator = 1, name = '']) => {
      const unit = findUnit(name);
      return unit
        ? { amount: Number(numerator) / Number(denominator), unit }
        : [];
    },
  );
  return measurements.length === matches.length &&
    text.replace(MEASUREMENT, '') === ''
    ? measurements
    : [];
}

/** The convert package's month is 30 days, which would put 12.17 of them in a year. */
function replaceMonths({ amount, unit }: Measurement): Measurement {
  return unit === 'month'
    ? { amount: amount / 12, unit: 'year' }
    : { amount, unit };
}

/** Returns NaN when the units measure different things. */
function convertMeasurement(
  measurement: Measurement,
  targetUnit: string,
): number {
  const { convert }: typeof import('convert') = require('convert');
  const source = replaceMonths(measurement);
  const target = replaceMonths({ amount: 1, unit: targetUnit });
  try {
    return (
      convert(source.amount, source.unit as Unit).to(target.unit as Unit) /
      target.amount
    );
  } catch {
    return NaN;
  }
}

function getUnitName({ amount, unit }: Measurement): string | undefined {
  return getCommandContent().unitNames[unit]?.[amount === 1 ? 0 : 1];
}

function formatMeasurement(measurement: Measurement): string {
  return `${formatNumber(measurement.amount)} ${getUnitName(measurement)}`;
}

function formatRoundedMeasurement({ amount, unit }: Measurement): string {
  const exactAmount = Number(amount.toFixed(10));
  const roundedAmount = Number(
    Math.abs(amount) >= 100
      ? amount.toFixed(2)
      : exactAmount.toPrecision(MIN_SIGNIFICANT_DIGIT_COUNT),
  );
  const text = formatMeasurement({ amount: roundedAmount, unit });
  return roundedAmount === exactAmount ? text : `about ${text}`;
}

function convertUnits({
  source = '',
  target = '',
}: Slots): CommandResult | undefined {
  const isVolume = VOLUME_UNIT.test(`${source} ${target}`);
  const unit = findUnit(isVolume ? target.replace(OUNCE, 'fl oz') : target);
  const measurements = unit
    ? parseMeasurements(isVolume ? source.replace(OUNCE, 'fl oz') : source)
    : [];
  if (!unit || measurements.length === 0) {
    return undefined;
  }
  const amount = measurements.reduce(
    (sum, measurement) => sum + convertMeasurement(measurement, unit),
    0,
  );
  const sourceText = measurements.map(formatMeasurement).join(' ');
  return Number.isNaN(amount)
    ? {
        replyId: 'units.incompatible',
        values: { source: sourceText, target: getUnitName({ amount, unit }) },
      }
    : {
        replyId: 'units.result',
        values: {
          source: sourceText,
          result: formatRoundedMeasurement({ amount, unit }),
        },
        subjectSlotName: 'source',
      };
}

export const units: Command = {
  kind: 'knowledge',
  handlers: { convert: convertUnits },
};
