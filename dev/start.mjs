// Runs Expo on the dev entry, beside the market server. With --fake, the app uses the in-memory
// market and no server starts. Other arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import './copyPreviewAssets.mjs';

const FALLBACK_HINT = 'The rest of the app works, and `npm run dev:fake` needs no server.';

const args = process.argv.slice(2);
const isFake = args.includes('--fake');
const serverPort = process.env.PORT || '5050';

function startServer() {
  const server = spawn('poetry', ['-C', 'server', 'run', 'python', '../dev/run_server.py'], {
    env: { ...process.env, PORT: serverPort },
    stdio: ['ignore', 'pipe', 'pipe'],
  });

  // Error output is held back until the server reports its port, so that a failure is one line.
  let startupErrors = '';
  const collectError = (chunk) => (startupErrors += chunk);
  server.stderr.on('data', collectError);
  server.stdout.pipe(process.stdout);
  server.stdout.once('data', () => server.stderr.off('data', collectError).pipe(process.stderr));

  server.on('error', (error) => collectError(`Poetry could not be run (${error.code}).`));
  server.on('close', (exitCode) => {
    if (!exitCode) return;
    const cause = startupErrors.includes('ModuleNotFoundError')
      ? 'Its packages are missing: run `poetry -C server install`.'
      : startupErrors.trim().split('\n').at(-1);
    console.error(`The market server is not running. ${cause}\n${FALLBACK_HINT}`);
  });
  return server;
}

const server = isFake ? null : startServer();
const expo = spawn('expo', ['start', 'dev', ...args.filter((arg) => arg !== '--fake')], {
  env: { ...process.env, EXPO_PUBLIC_DEV_MARKET: isFake ? 'fake' : serverPort },
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));

// Expo reads Ctrl-C as a key, so its exit is the only sign that the server must stop.
const [expoExitCode] = await once(expo, 'exit');
server?.kill();
process.exitCode = expoExitCode;
