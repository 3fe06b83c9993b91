import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { checkIntents, checkWildcards } from './checkIntents';
import { compileContent } from './compileContent';
import { readSources } from './readSources';

export function buildContent(outputDirectory: string): void {
  const { sources, problems } = readSources();
  const wildcards = new Map(sources.ruleGroups).get('wildcards') ?? [];
  problems.push(
    ...checkIntents(sources.intents, sources.spellings),
    ...checkWildcards(wildcards, sources.intents),
  );
  if (problems.length > 0) {
    throw new Error(`Invalid chat content:\n${problems.join('\n')}`);
  }
  writeFileSync(
    path.join(outputDirectory, 'content.json'),
    JSON.stringify(compileContent(sources)),
  );
}
