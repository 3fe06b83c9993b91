import type { ConcurrentlyCommandInput } from 'concurrently';
import { getOrigin, getPort } from './ports';
import {
  MissingPackagesError,
  PYTHON_PATH,
  runPythonModule,
  SERVER_DIRECTORY,
} from './python';
import { ensureSigningKey } from './signingKey';

const DATABASE_HINT =
  'Start PostgreSQL with a role for your user (sudo -u postgres createuser --createdb $USER), or set DATABASE_URL.';

/** Returns a command of the server's CLI, with `settings` as environment variables. */
export function createServerCommand(
  name: string,
  commandArguments: string,
  settings: Record<string, string> = {},
): ConcurrentlyCommandInput {
  return {
    name,
    command: `${PYTHON_PATH} -m mynah ${commandArguments}`,
    cwd: SERVER_DIRECTORY,
    env: settings,
  };
}

/**
 * Migrates the development database and returns the server's commands.
 * When the server cannot run, prints the cause and returns no command.
 */
export function prepareServerCommands(): ConcurrentlyCommandInput[] {
  ensureSigningKey();
  try {
    runPythonModule(['mynah', 'migrate', '--create']);
  } catch (error) {
    console.warn(`Starting without the API. ${formatFailure(error as Error)}`);
    return [];
  }
  return [
    createServerCommand('api', `serve --port ${getPort('API_PORT')} --reload`, {
      CORS_ORIGINS: `${getOrigin('PREVIEW_PORT')},http://localhost:${getPort('PREVIEW_PORT')}`,
    }),
    createServerCommand('jobs', 'worker'),
  ];
}

function formatFailure(error: Error): string {
  return error instanceof MissingPackagesError
    ? error.message
    : `${error.message}. ${DATABASE_HINT}`;
}
