/** Locates the server's virtual environment and starts its dev entry. */
import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { resolve } from 'node:path';
import type { Readable } from 'node:stream';

export const SERVER_DIRECTORY = resolve(__dirname, '../server');
export const PYTHON_PATH = resolve(SERVER_DIRECTORY, '.venv/bin/python');
export const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/** Runs dev/server/serve.py with `serverArguments`, piping its stdout and stderr. */
export function spawnDevServer(
  serverArguments: string[]
): ChildProcessByStdio<null, Readable, Readable> {
  const server = spawn(PYTHON_PATH, ['../dev/server/serve.py', ...serverArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY, PYTHONUNBUFFERED: '1' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const stopServer = () => server.kill();
  process.once('exit', stopServer);
  server.once('close', () => process.off('exit', stopServer));
  return server;
}
