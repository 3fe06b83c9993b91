import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { z } from 'zod';
import {
  RULE_GROUP_NAMES,
  type RuleGroupName,
} from '../../../src/features/chat/engine/contentTypes';
import {
  intentSchema,
  reminderSchema,
  ruleSchema,
  wordListsSchema,
  type IntentSource,
  type ReminderSource,
  type RuleSource,
  type WordLists,
} from './sourceSchemas';

const CONTENT_DIRECTORY = path.join(__dirname, '../../../content');

export interface ChatSources {
  intents: IntentSource[];
  ruleGroups: [RuleGroupName, RuleSource[]][];
  reminders: ReminderSource[];
  spellings: Map<string, string>;
  synonyms: Map<string, string>;
  vocabulary: WordLists;
}

/** Maps each listed variant to the key of its list. */
function mapVariants(lists: WordLists = {}): Map<string, string> {
  return new Map(
    Object.entries(lists).flatMap(([key, variants]) =>
      variants.map(variant => [variant, key] as const),
    ),
  );
}

/** Reads content/. A malformed file is left out and described in `problems`. */
export function readSources(): { sources: ChatSources; problems: string[] } {
  const problems: string[] = [];

  function readYaml<Value>(
    filePath: string,
    schema: z.ZodType<Value>,
  ): Value | undefined {
    const document = parseDocument(
      readFileSync(path.join(CONTENT_DIRECTORY, filePath), 'utf8'),
    );
    if (document.errors.length > 0) {
      problems.push(
        ...document.errors.map(({ message }) => `${filePath}: ${message}`),
      );
      return undefined;
    }
    const result = schema.safeParse(document.toJS({ maxAliasCount: -1 }));
    for (const issue of result.error?.issues ?? []) {
      problems.push(`${filePath} at ${issue.path.join('.')}: ${issue.message}`);
    }
    return result.data;
  }

  const intents = readdirSync(path.join(CONTENT_DIRECTORY, 'intents'))
    .filter(fileName => fileName.endsWith('.yaml'))
    .sort()
    .flatMap(
      fileName => readYaml(`intents/${fileName}`, z.array(intentSchema)) ?? [],
    );
  const ruleGroups: ChatSources['ruleGroups'] = RULE_GROUP_NAMES.map(name => [
    name,
    readYaml(`chat/${name}.yaml`, z.array(ruleSchema)) ?? [],
  ]);
  const spellings = mapVariants(
    readYaml('chat/spellings.yaml', wordListsSchema),
  );
  const synonyms = mapVariants(readYaml('chat/synonyms.yaml', wordListsSchema));
  const vocabulary = readYaml('chat/vocabulary.yaml', wordListsSchema) ?? {};
  const reminders =
    readYaml('chat/reminders.yaml', z.array(reminderSchema)) ?? [];
  return {
    sources: {
      intents,
      ruleGroups,
      reminders,
      spellings,
      synonyms,
      vocabulary,
    },
    problems,
  };
}
