import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildCountries } from './countries';
import { buildDictionary } from './dictionary';

export function buildContent(outputDirectory: string): void {
  writeFileSync(
    path.join(outputDirectory, 'countries.json'),
    JSON.stringify(buildCountries()),
  );
  writeFileSync(
    path.join(outputDirectory, 'dictionary.json'),
    JSON.stringify(buildDictionary()),
  );
}
