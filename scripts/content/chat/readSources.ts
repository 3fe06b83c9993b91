import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { z } from 'zod';
import { RULE_GROUP_NAMES, type RuleGroupName } from '../../../src/features/chat/engine/contentTypes';
import { intentSchema, ruleSchema, wordListsSchema, type IntentSource, type RuleSource, type WordLists } from './sourceSchemas';

const CONTENT_DIRECTORY = path.join(__dirname, '../../../content');

export interface ChatSources {
  intents: IntentSource[];
  ruleGroups: [RuleGroupName, RuleSource[]][];
  spellings: Map<string, string>;
  vocabulary: WordLists;
}

/** Reads content/. A malformed file is left out and described in `problems`. */
export function readSources(): { sources: ChatSources; problems: string[] } {
  const problems: string[] = [];

  function readYaml<Value>(filePath: string, schema: z.ZodType<Value>): Value | undefined {
    const document = parseDocument(readFileSync(path.join(CONTENT_DIRECTORY, filePath), 'utf8'));
    if (document.errors.length > 0) {
      problems.push(...document.errors.map(({ message }) => `${filePath}: ${message}`));
      return undefined;
    }
    const result = schema.safeParse(document.toJS({ maxAliasCount: -1 }));
    for (const issue of result.error?.issues ?? []) {
      problems.push(`${filePath} at ${issue.path.join('.')}: ${issue.message}`);
    }
    return result.data;
  }

  const intentDirectory = path.join(CONTENT_DIRECTORY, 'intents');
  const intents = (existsSync(intentDirectory) ? readdirSync(intentDirectory) : [])
    .filter(fileName => fileName.endsWith('.yaml'))
    .sort()
    .flatMap(fileName => readYaml(`intents/${fileName}`, z.array(intentSchema)) ?? []);
  const ruleGroups: ChatSources['ruleGroups'] = RULE_GROUP_NAMES.map(name => [
    name,
    readYaml(`chat/${name}.yaml`, z.array(ruleSchema)) ?? [],
  ]);
  const spellings = new Map(
    Object.entries(readYaml('chat/spellings.yaml', wordListsSchema) ?? {}).flatMap(([standardForm, variants]) =>
      variants.map(variant => [variant, standardForm] as const),
    ),
  );
  const vocabulary = readYaml('chat/vocabulary.yaml', wordListsSchema) ?? {};
  return { sources: { intents, ruleGroups, spellings, vocabulary }, problems };
}
