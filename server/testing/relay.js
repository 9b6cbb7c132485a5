import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands between a store and a test's own server, so that the link can be cut. Use its `url`. */
export async function startRelay(t, serverUrl) {
  const url = new URL(serverUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const relay = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  const listen = (port) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  url.host = `127.0.0.1:${relay.address().port}`;

  function cut() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }
  t.after(cut);
  return { url: url.href, cut, mend: () => listen(url.port) };
}
