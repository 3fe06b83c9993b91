import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
/** Relative to `SERVER_DIRECTORY`. */
export const PYTHON_PATH = '.venv/bin/python';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

export class MissingPackagesError extends Error {
  constructor() {
    super(`The server's packages are not installed. Run: ${INSTALL_COMMAND}`);
  }
}

/** Runs `python -m` in the server's virtual environment and returns its standard output. */
export function runPythonModule(moduleArguments: string[]): string {
  const pythonPath = path.join(SERVER_DIRECTORY, PYTHON_PATH);
  if (!existsSync(pythonPath)) {
    throw new MissingPackagesError();
  }
  const { status, stdout, stderr } = spawnSync(
    pythonPath,
    ['-m', ...moduleArguments],
    { cwd: SERVER_DIRECTORY, encoding: 'utf8' },
  );
  if (status === 0) {
    return stdout;
  }
  throw /^ModuleNotFoundError: No module named '(?!mynah)/m.test(stderr)
    ? new MissingPackagesError()
    : new Error(stderr.trim());
}
