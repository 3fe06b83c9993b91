import { getOrigin, getPort } from '../../dev/services/ports';
import { runPythonModule } from '../../dev/services/python';
import { runServices } from '../../dev/services/runServices';
import { createApiCommand } from '../../dev/services/serverServices';
import { generateSigningKey } from '../../dev/services/signingKey';

const databaseUrl = runPythonModule(['tests.support.database']).trim();

runServices([
  createApiCommand(`--port ${getPort('TEST_API_PORT')} --workers 2`, {
    CORS_ORIGINS: getOrigin('TEST_PREVIEW_PORT'),
    DATABASE_URL: databaseUrl,
    SIGNING_KEY: generateSigningKey(),
  }),
]);
