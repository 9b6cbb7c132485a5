import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands between a store and a test's own server, so that the link can fail. Use its `url`. */
export async function startRelay(t, serverUrl) {
  const url = new URL(serverUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isSilent = false;
  const relay = createServer((socket) => {
    sockets.add(socket);
    if (isSilent) socket.on('error', () => {});
    else pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  const listen = (port) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  url.host = `127.0.0.1:${relay.address().port}`;

  function cut() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }

  /** Accepts, and never answers. The connections of that time stay dead after `mend`. */
  function silence() {
    isSilent = true;
    for (const socket of sockets) socket.unpipe();
  }

  async function mend() {
    isSilent = false;
    if (!relay.listening) await listen(url.port);
  }
  t.after(cut);
  return { url: url.href, cut, silence, mend };
}
