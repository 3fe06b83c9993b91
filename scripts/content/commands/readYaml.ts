import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

export const CONTENT_DIRECTORY = path.join(
  __dirname,
  '../../../content/commands',
);

export function readYaml<Value>(
  relativePath: string,
  schema: z.ZodType<Value>,
): Value {
  const result = schema.safeParse(
    parseYaml(readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8')),
  );
  if (!result.success) {
    throw new Error(
      `content/commands/${relativePath}: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
