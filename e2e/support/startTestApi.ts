import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getOrigin, getPort } from '../../dev/services/ports';
import { runPythonModule } from '../../dev/services/python';
import { runServices } from '../../dev/services/runServices';
import { createServerCommand } from '../../dev/services/serverServices';
import { generateSigningKey } from '../../dev/services/signingKey';

const databaseUrl = runPythonModule(['tests.support.database']).trim();
const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'mynah-test-media-'));

runServices([
  createServerCommand(
    'api',
    `serve --port ${getPort('TEST_API_PORT')} --workers 2`,
    {
      CORS_ORIGINS: getOrigin('TEST_PREVIEW_PORT'),
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      // Every browser test calls from the same address.
      RATE_LIMIT_MULTIPLIER: '1000',
      SIGNING_KEY: generateSigningKey(),
    },
  ),
]).finally(() => rmSync(mediaDirectory, { recursive: true }));
