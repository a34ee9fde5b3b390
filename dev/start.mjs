/** `npm run dev`: prepares the database, then runs the API and Expo until Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const apiPort = process.env.API_PORT ?? '8000';
const expoPort = process.env.EXPO_PORT ?? '8081';

const preparation = spawnSync('poetry -C server run python -m dev.prepare', {
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

const lanAddress =
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
console.log(`
Phone:   open a development build on this network and enter http://${lanAddress}:${expoPort}
Browser: http://localhost:${expoPort} (use a private window for the second partner)
Emailed codes are printed below. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      cwd: 'server',
      command: `poetry run uvicorn dev.main:app --host 0.0.0.0 --port ${apiPort} --reload --reload-dir twinleaf --reload-dir dev --no-access-log`,
    },
    {
      name: 'expo',
      cwd: 'dev',
      command: `expo start --dev-client --port ${expoPort}`,
      env: { EXPO_PUBLIC_DEV_API_PORT: apiPort },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => process.exit(1));
