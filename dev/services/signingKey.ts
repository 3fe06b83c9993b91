import { randomBytes } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { SERVER_DIRECTORY } from './python';

const ENV_FILE_PATH = path.join(SERVER_DIRECTORY, '.env');

export function generateSigningKey(): string {
  return randomBytes(32).toString('hex');
}

/** Adds a random SIGNING_KEY to the git-ignored server/.env unless that file has one. */
export function ensureSigningKey(): void {
  const content = existsSync(ENV_FILE_PATH)
    ? readFileSync(ENV_FILE_PATH, 'utf8')
    : '';
  if (!('SIGNING_KEY' in parseEnv(content))) {
    appendFileSync(ENV_FILE_PATH, `\nSIGNING_KEY=${generateSigningKey()}\n`, {
      mode: 0o600,
    });
  }
}
