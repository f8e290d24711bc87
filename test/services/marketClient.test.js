// Responses that the real server does not produce on demand. test/contract covers the others.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createMarketClient } from '../../src/services/marketClient';

const publisherId = randomUUID();
const marketId = randomUUID();
const LOGIN_PAGE = '<html>Sign in to Wi-Fi</html>';
let server;

async function connectToHandler(handleRequest, clientOptions) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createMarketClient(`http://127.0.0.1:${server.address().port}`, clientOptions);
}

function connectToResponse(status, body) {
  return connectToHandler((_request, response) => response.writeHead(status).end(body));
}

afterEach(() => server.close().closeAllConnections());

it.each([
  ['a Wi-Fi login page', 200, LOGIN_PAGE, 'connection'],
  ['JSON of another shape', 200, '{"items":[{}],"total":1}', 'connection'],
  ['a proxy’s 404', 404, 'Not found', 'connection'],
  ['a gateway error', 502, '', 'connection'],
  ['an unavailable database', 503, '{"code":"database_unavailable"}', 'connection'],
  ['the rate limit', 429, '{"code":"rate_limited"}', 'rateLimit'],
])('classifies %s', async (_description, status, body, kind) => {
  const client = await connectToResponse(status, body);

  await expect(client.listWheels(publisherId)).rejects.toMatchObject({ kind });
});

it('does not take a Wi-Fi login page for a successful unpublish', async () => {
  const client = await connectToResponse(200, LOGIN_PAGE);

  const request = client.unpublishWheel(publisherId, marketId);

  await expect(request).rejects.toMatchObject({ kind: 'connection' });
});

it.each([
  ['never answers', () => {}],
  ['closes the connection', (request) => request.destroy()],
])('reports a connection error if the server %s', async (_description, handleRequest) => {
  const client = await connectToHandler(handleRequest, { timeoutMs: 50 });

  await expect(client.listWheels(publisherId)).rejects.toMatchObject({ kind: 'connection' });
});

it('has a timeout of 10 s by default', async () => {
  const client = await connectToResponse(500, '');

  const request = client.listWheels(publisherId);

  await expect(request).rejects.toHaveProperty('cause.config.timeout', 10_000);
});
