import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { COLLECTIONS } from '../../src/features';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

test('lists every collection that the source defines, each under its own name', () => {
  const definitionCount = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(relativePath => /\.tsx?$/.test(relativePath))
    .map(relativePath =>
      readFileSync(path.join(SOURCE_DIRECTORY, relativePath), 'utf8'),
    )
    .flatMap(source => source.match(/=\s+defineCollection\b/g) ?? []).length;

  const listedNames = new Set(
    COLLECTIONS.map(({ databaseName, name }) => `${databaseName}/${name}`),
  );

  expect(listedNames.size).toBe(definitionCount);
});
