import type { Command, CommandResult } from '../command';
import type { Slots } from '../commandState';
import { isOneEditApart } from '../text/editDistance';
import { formatNumber } from '../text/formatting';
import { replaceNumberWords } from '../text/numberWords';

const MEASUREMENT = /(-?\d*\.?\d+)(?:\/([1-9]\d*))? ?([^\d]+)/g;
const VOLUME_UNIT = /lit(re|er)|ml\b|cup|spoon|pint|quart|gallon/i;
const OUNCE = /(?:fl |fluid )?(?:ounces?|oz\b)/i;
const MIN_MISSPELT_LENGTH = 7;
const MIN_SIGNIFICANT_DIGIT_COUNT = 4;

/** An amount in this unit, times `scale` plus `offset`, is the amount in `baseUnit`. */
export interface MeasurementUnit {
  /** The singular, the plural, then other spellings. */
  names: string[];
  baseUnit: string;
  scale: number;
  offset: number;
}

interface Measurement {
  amount: number;
  unit: MeasurementUnit;
}

function findUnit(text: string): MeasurementUnit | undefined {
  const name = text
    .toLowerCase()
    .replace(/°|\b(degrees?|deg|and|an?)\b/g, '')
    .trim();
  const knownUnits: MeasurementUnit[] = require('../../../../../generated/knowledge/units.json');
  return (
    knownUnits.find(({ names }) =>
      names.some(spelling => spelling === name || `${spelling}s` === name),
    ) ??
    knownUnits.find(
      ({ names }) =>
        name.length >= MIN_MISSPELT_LENGTH &&
        names.some(spelling => isOneEditApart(spelling, name)),
    )
  );
}

/** Parses text such as "a mile" or "5 feet 6 inches". Returns nothing unless all of it is understood. */
function parseMeasurements(typedText: string): Measurement[] {
  const text = replaceNumberWords(typedText)
    .replace(/^(?:a )?half (?:of )?/, '0.5 ')
    .replace(/(\d) (?:and (?:a )?half|1\/2)/, '$1.5')
    .replace(/^(\d)['’] ?(\d\d?)$/, '$1 ft $2 in')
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

/** Returns NaN when the units measure different things. */
function convertMeasurement(
  { amount, unit }: Measurement,
  target: MeasurementUnit,
): number {
  return unit.baseUnit === target.baseUnit
    ? (amount * unit.scale + unit.offset - target.offset) / target.scale
    : NaN;
}

function getUnitName({ amount, unit }: Measurement): string | undefined {
  return unit.names[amount === 1 ? 0 : 1];
}

function formatMeasurement(measurement: Measurement): string {
  return `${formatNumber(measurement.amount)} ${getUnitName(measurement)}`;
}

function formatRoundedMeasurement({ amount, unit }: Measurement): string {
  const exactAmount = Number(amount.toFixed(9));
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
