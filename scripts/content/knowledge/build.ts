import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildCountries } from './countries';
import { buildDictionary } from './dictionary';
import { buildUnits } from './units';

export function buildContent(outputDirectory: string): void {
  const tables = {
    countries: buildCountries(),
    dictionary: buildDictionary(),
    units: buildUnits(),
  };
  for (const [name, table] of Object.entries(tables)) {
    writeFileSync(
      path.join(outputDirectory, `${name}.json`),
      JSON.stringify(table),
    );
  }
}
