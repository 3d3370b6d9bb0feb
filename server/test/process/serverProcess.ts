import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { afterAll, vi } from 'vitest';
import { createApiClient, environment } from '../testServer.js';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);

const serverProcesses = [];

afterAll(async () => {
  await Promise.all(serverProcesses.map(server => server.stopProcess('SIGKILL')));
});

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 30_000 });
}

/** Runs the production entry point on the test file's database, storage directory and SMTP sink. */
export function spawnServerProcess(environmentOverrides = {}) {
  const child = spawn(process.execPath, ['--no-warnings', '--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...environment, PORT: '0', LOG_LEVEL: 'info', ...environmentOverrides },
  });
  const logReader = createInterface(child.stdout);
  const exitResult = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr }),
  );

  function waitForLogEntry(message) {
    return new Promise((resolve, reject) => {
      logReader.on('line', line => {
        const entry = JSON.parse(line);
        if (entry.msg === message) {
          resolve(entry);
        }
      });
      logReader.on('close', async () => {
        const { stderr } = await exitResult;
        reject(new Error(`The server exited before it logged "${message}". stderr: ${stderr}`));
      });
    });
  }

  function stopProcess(signal) {
    child.kill(signal);
    return exitResult;
  }

  const server = { exitResult, waitForLogEntry, stopProcess };
  serverProcesses.push(server);
  return server;
}

/** Like `spawnServerProcess`, and resolves once the server listens. */
export async function startServerProcess(environmentOverrides = {}) {
  const server = spawnServerProcess(environmentOverrides);
  const { address } = await server.waitForLogEntry('Server listening');
  const url = `http://127.0.0.1:${address.port}`;
  return { ...server, createClient: (user?) => createApiClient(user?.token, url) };
}
