import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import waitOn from 'wait-on';

/** Starts the Flask server on an empty database, which `stopServer` drops. */
export async function startMarketServer() {
  const port = await getPort({ host: '127.0.0.1' });
  const args = ['-C', 'server', 'run', 'python', '../dev/run_test_server.py', `--port=${port}`];
  const server = spawn('poetry', args, { stdio: 'inherit' });
  await waitOn({ resources: [`http-get://127.0.0.1:${port}/health`], timeout: 30_000 });
  return {
    baseUrl: `http://127.0.0.1:${port}`,
    async stopServer() {
      server.kill();
      await once(server, 'exit');
    },
  };
}
