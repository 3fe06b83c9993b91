import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { z } from 'zod';
import {
  RULE_GROUP_NAMES,
  type RuleGroupName,
} from '../../../src/features/chat/engine/contentTypes';
import { expandPhrasings } from './expandPhrasings';
import {
  crisisExamplesSchema,
  intentSchema,
  reminderSchema,
  ruleSchema,
  wordListsSchema,
  type CrisisExamples,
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
  crisisExamples: CrisisExamples;
  crisisConcepts: Map<string, string>;
  spellings: Map<string, string>;
  synonyms: Map<string, string>;
  vocabulary: WordLists;
}

/** Returns undefined for a malformed file, and appends the causes to `problems`. */
function readYaml<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
  problems: string[],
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

/** Maps each listed variant to the key of its list. */
function mapVariants(lists: WordLists): Map<string, string> {
  return new Map(
    Object.entries(lists).flatMap(([key, variants]) =>
      variants.map(variant => [variant, key] as const),
    ),
  );
}

function readIntents(
  spellings: Map<string, string>,
  problems: string[],
): IntentSource[] {
  const intents = readdirSync(path.join(CONTENT_DIRECTORY, 'intents'))
    .filter(fileName => fileName.endsWith('.yaml'))
    .sort()
    .flatMap(
      fileName =>
        readYaml(`intents/${fileName}`, z.array(intentSchema), problems) ?? [],
    );
  const phrasings =
    readYaml('chat/phrasings.yaml', wordListsSchema, problems) ?? {};
  for (const id of Object.keys(phrasings)) {
    if (!intents.some(intent => intent.id === id)) {
      problems.push(`chat/phrasings.yaml: unknown intent ${id}`);
    }
  }
  return expandPhrasings(intents, phrasings, spellings);
}

/** Reads content/. A malformed file is left out and described in `problems`. */
export function readSources(): { sources: ChatSources; problems: string[] } {
  const problems: string[] = [];
  const readChatFile = <Value>(name: string, schema: z.ZodType<Value>) =>
    readYaml(`chat/${name}.yaml`, schema, problems);
  const spellings = mapVariants(
    readChatFile('spellings', wordListsSchema) ?? {},
  );
  const sources: ChatSources = {
    intents: readIntents(spellings, problems),
    ruleGroups: RULE_GROUP_NAMES.map(name => [
      name,
      readChatFile(name, z.array(ruleSchema)) ?? [],
    ]),
    reminders: readChatFile('reminders', z.array(reminderSchema)) ?? [],
    crisisExamples: readChatFile('crisisExamples', crisisExamplesSchema) ?? {
      crisis: [],
      ordinary: [],
    },
    crisisConcepts: mapVariants(
      readChatFile('crisisConcepts', wordListsSchema) ?? {},
    ),
    spellings,
    synonyms: mapVariants(readChatFile('synonyms', wordListsSchema) ?? {}),
    vocabulary: readChatFile('vocabulary', wordListsSchema) ?? {},
  };
  return { sources, problems };
}
