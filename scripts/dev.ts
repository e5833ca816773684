/** Starts the API and the app's dev entry. Arguments are passed on to `expo start`. */
import { execFile, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { promisify } from 'node:util';

import { INSTALL_COMMAND, PYTHON_PATH, spawnDevServer } from './serverEnvironment';

const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|tun|utun|vbox|veth|virbr|vmnet)/i;

/** Returns the IPv4 address at which a phone on the same network reaches this machine. */
function findLanAddress(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, interfaceAddresses]) => interfaceAddresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  return addresses[0]?.address ?? '127.0.0.1';
}

async function startApi(port: string, publicUrl: string): Promise<void> {
  try {
    await promisify(execFile)(PYTHON_PATH, ['-c', 'import alembic, fastapi, psycopg, uvicorn']);
  } catch {
    console.warn(`The API is off: its Python packages are missing. Run: ${INSTALL_COMMAND}`);
    return;
  }
  const server = spawnDevServer(['--host=0.0.0.0', `--port=${port}`, `--public-url=${publicUrl}`]);
  server.stdout.pipe(process.stdout);
  server.stderr.pipe(process.stderr);
}

/** Expo inherits the terminal, which its keyboard shortcuts need. This process exits with it. */
function startExpo(apiUrl: string): void {
  const expo = spawn('expo', ['start', ...process.argv.slice(2)], {
    cwd: 'dev',
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'inherit',
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

if (existsSync('.env')) process.loadEnvFile();
const apiPort = process.env.API_PORT || '8000';
const apiUrl = `http://${process.env.API_HOST || findLanAddress()}:${apiPort}`;
void startApi(apiPort, apiUrl);
startExpo(apiUrl);
