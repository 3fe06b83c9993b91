/**
 * Answers each `{text}` row of the JSON Lines file --input in a new conversation,
 * over empty storage.
 * With --patterns, a file of `{text, intent}` rows, runs the matcher alone.
 */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createMemoryServices } from '../benchmarks/support/memoryServices';
import {
  createChatEngine,
  createConversationState,
  type ChatReply,
} from '../src/features/chat/engine';
import { loadChatContent } from '../src/features/chat/engine/chatContent';
import { matchIntents } from '../src/features/chat/engine/matching/matchIntents';
import { normalizeText } from '../src/features/chat/engine/text/normalization';
import { repairTypos } from '../src/features/chat/engine/text/typoRepair';
import { createChatTools } from '../src/screens/chat/chatTools';
import { createStores } from '../src/storage/stores';
import { compileContent } from './content/chat/compileContent';
import { readSources } from './content/chat/readSources';

type Responder = (
  text: string,
) => Promise<Pick<ChatReply, 'text' | 'kind' | 'intentId'>>;

const inputRowSchema = z.object({ text: z.string() });
const patternRowSchema = inputRowSchema.extend({
  intent: z.string().nullable(),
});

function readJsonLines<Row>(filePath: string, schema: z.ZodType<Row>): Row[] {
  const lines = readFileSync(filePath, 'utf8').split('\n');
  return lines.flatMap((line, index) => {
    try {
      return line.trim() ? [schema.parse(JSON.parse(line.trim()))] : [];
    } catch (error) {
      const reason =
        error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`${filePath}, line ${index + 1}: ${reason}`);
    }
  });
}

async function createEngineResponder(): Promise<Responder> {
  const engine = createChatEngine({
    getNow: () => new Date(),
    getRandom: Math.random,
    tools: createChatTools(await createStores(createMemoryServices())),
  });
  return async text =>
    (await engine.createReply(text, createConversationState())).reply;
}

function createMatcherResponder(patternsPath: string): Responder {
  const rows = readJsonLines(patternsPath, patternRowSchema);
  const intentIds = new Set(rows.flatMap(row => row.intent ?? []));
  const intents = [...intentIds].map(id => ({
    id,
    patterns: rows.filter(row => row.intent === id).map(row => row.text),
    replies: [],
  }));
  const { lexicon, intentIndex } = loadChatContent(
    compileContent({ ...readSources().sources, intents, ruleGroups: [] }),
  );
  return async text => {
    const words = repairTypos(normalizeText(text, lexicon.spellings), lexicon);
    const intentId = matchIntents(words, intentIndex)[0]?.intent.id ?? null;
    return { text: '', kind: intentId ? 'intent' : 'fallback', intentId };
  };
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { input: { type: 'string' }, patterns: { type: 'string' } },
  });
  if (!values.input) {
    throw new Error('Usage: eval:chat -- --input FILE [--patterns FILE]');
  }
  const rows = readJsonLines(values.input, inputRowSchema);
  const createReply = values.patterns
    ? createMatcherResponder(values.patterns)
    : await createEngineResponder();
  for (const { text } of rows) {
    const { text: reply, intentId, kind: replyKind } = await createReply(text);
    console.log(JSON.stringify({ text, reply, intentId, replyKind }));
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
