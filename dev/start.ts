/** `npm run dev`: migrates the database, then runs the server and the three bundlers. */
import { execSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { METRO_PORT, PREVIEW_PORT, PREVIEW_URL, SERVER_PORT, SERVER_URL } from './addresses';

const { localhost: isLoopbackOnly } = parseArgs({
  options: { localhost: { type: 'boolean' } },
}).values;
const serverHost = isLoopbackOnly ? '127.0.0.1' : '0.0.0.0';

execSync('.venv/bin/alembic upgrade head', { cwd: 'server', stdio: 'inherit' });
execSync('npm run --silent build:web', { stdio: 'inherit' });

console.log(`
  App preview in a browser   ${PREVIEW_URL}
  Server and web page        ${SERVER_URL}
  Metro, for a phone         http://localhost:${METRO_PORT}
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      cwd: 'server',
      command: `.venv/bin/uvicorn dev.main:create_dev_app --factory --host ${serverHost} --port ${SERVER_PORT} --no-access-log --reload --reload-dir supperday --reload-include '*.html' --reload-include '*.json'`,
    },
    { name: 'web', command: 'npm run --silent build:web -- --watch' },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT} --${isLoopbackOnly ? 'localhost' : 'lan'}`,
      // Expo prints its QR code and reads its shortcuts only when it has the terminal.
      raw: true,
    },
    {
      name: 'preview',
      command: `expo start dev/preview --localhost --port ${PREVIEW_PORT}`,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
