import { convert, getMeasureKind, type Unit } from 'convert';
import { z } from 'zod';
import type { MeasurementUnit } from '../../../src/features/chat/engine/commands/knowledge/units';
import { readYaml } from '../commands/readYaml';

const BASE_UNITS: Unit[] = [
  'm',
  'kg',
  'l',
  'square meter',
  'kelvin',
  'second',
  'byte',
];

function convertToBaseUnit(
  amount: number,
  unit: string,
  baseUnit: Unit,
): number {
  // The convert package's month is 30 days, which would put 12.17 of them in a year.
  return unit === 'month'
    ? convertToBaseUnit(amount / 12, 'year', baseUnit)
    : convert(amount, unit as Unit).to(baseUnit);
}

/** Reduces the convert package to the factors that the chat uses, which keeps it out of the bundle. */
export function buildUnits(): MeasurementUnit[] {
  const namesByUnit = readYaml(
    'words/unitNames.yaml',
    z.record(z.string(), z.array(z.string()).min(2)),
  );
  return Object.entries(namesByUnit).map(([unit, names]) => {
    const baseUnit = BASE_UNITS.find(
      candidate => getMeasureKind(candidate) === getMeasureKind(unit),
    );
    if (!baseUnit) {
      throw new Error(`unitNames.yaml: no base unit for ${unit}`);
    }
    const offset = convertToBaseUnit(0, unit, baseUnit);
    return {
      names,
      baseUnit,
      offset,
      scale: convertToBaseUnit(1, unit, baseUnit) - offset,
    };
  });
}
