import { setTimeout as sleep } from 'node:timers/promises';

import { spawnDevServer } from '../../../scripts/serverEnvironment';

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

export interface ApiServer {
  url: string;
  /** Returns the server's stdout and stderr so far, which include all mail. */
  getOutput: () => string;
  /** Stops the server and drops its database. */
  stop: () => Promise<void>;
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => undefined);
  return response?.ok ?? false;
}

/** Starts the real server on 127.0.0.1:`port`, with a new migrated database of its own. */
export async function startApiServer(port: number): Promise<ApiServer> {
  const url = `http://127.0.0.1:${port}`;
  if (await isHealthy(url)) throw new Error(`Port ${port} is in use by another API server.`);

  const server = spawnDevServer([`--port=${port}`, `--public-url=${url}`, '--temporary-database']);
  let output = '';
  for (const stream of [server.stdout, server.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  server.on('error', (error) => (output += error.message));
  const closed = new Promise((resolve) => server.once('close', resolve));

  async function stop(): Promise<void> {
    server.kill();
    await closed;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (server.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The API server did not start on port ${port}:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, getOutput: () => output, stop };
}
