import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { checkIntents } from './checkIntents';
import { compileContent } from './compileContent';
import { readSources } from './readSources';

export function buildContent(outputDirectory: string): void {
  const { sources, problems } = readSources();
  problems.push(...checkIntents(sources.intents, sources.spellings));
  if (problems.length > 0) {
    throw new Error(`Invalid chat content:\n${problems.join('\n')}`);
  }
  writeFileSync(
    path.join(outputDirectory, 'content.json'),
    JSON.stringify(compileContent(sources)),
  );
}
