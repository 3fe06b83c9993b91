import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { compilePattern, expandPhrases, listKeywords } from './compilePatterns';
import { CONTENT_DIRECTORY, readYaml } from './readYaml';

const listsSchema = z.record(z.string(), z.array(z.string()).min(1));
const commandSchema = z.strictObject({
  /** One pattern per line. */
  patterns: z.record(z.string(), z.string()).default({}),
  replies: listsSchema,
});

export function buildContent(outputDirectory: string): void {
  const phraseLists = readYaml('words/phrases.yaml', listsSchema);
  const commands = readdirSync(CONTENT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.yaml'))
    .map(fileName => ({
      name: path.parse(fileName).name,
      ...readYaml(fileName, commandSchema),
    }));
  const phrases = Object.fromEntries(
    Object.keys(phraseLists).map(name => [
      name,
      expandPhrases(`<${name}>`, phraseLists),
    ]),
  );
  const patterns = commands.flatMap(command =>
    Object.entries(command.patterns).flatMap(([handlerName, lines]) =>
      lines
        .trim()
        .split('\n')
        .map(line => ({
          commandName: command.name,
          handlerName,
          ...compilePattern(line),
        })),
    ),
  );
  const replies = Object.fromEntries(
    commands.flatMap(command =>
      Object.entries(command.replies).map(([name, texts]) => [
        `${command.name}.${name}`,
        texts,
      ]),
    ),
  );
  const expressions = patterns.map(
    ({ template }) => new RegExp(expandPhrases(template, phraseLists)),
  );
  const keywords = listKeywords([
    ...Object.values(phrases),
    ...expressions.map(({ source }) => source),
  ]);
  writeFileSync(
    path.join(outputDirectory, 'content.json'),
    JSON.stringify({ phrases, patterns, replies, keywords }),
  );
}
