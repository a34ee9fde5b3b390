import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

/** Starts the real API, with its stand-ins, on a temporary database. */
export async function startTemporaryServer(
  serverArguments: string[] = [],
  moduleName = 'dev.temporary_server',
  serverDirectory = SERVER_DIRECTORY,
) {
  const serverProcess = spawn('.venv/bin/python', ['-m', moduleName, ...serverArguments], {
    cwd: serverDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  const [url] = await Promise.race([once(createInterface(serverProcess.stdout), 'line'), exit]);
  if (typeof url !== 'string') throw new Error(`${moduleName} exited with code=${url}`);
  return {
    url,
    async stopServer() {
      serverProcess.kill();
      await exit;
    },
  };
}
