import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Takes Sentry's envelopes on loopback, and keeps the text of each. */
export async function startSentryServer() {
  const envelopes = [];
  const server = createServer(async (request, response) => {
    envelopes.push(await text(request));
    response.writeHead(200, { 'access-control-allow-origin': '*', connection: 'close' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dsn = `http://key@127.0.0.1:${server.address().port}/1`;
  return { dsn, envelopes, stop: () => once(server.close(), 'close') };
}
