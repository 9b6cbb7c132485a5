/**
 * The native half of React Native's networking. Its XMLHttpRequest and Blob, and the build of
 * axios that phones get, are the real ones on top of it.
 */
import { EventEmitter } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';
import { disk } from './disk';

const events = new EventEmitter().setMaxListeners(0);
const blobs = new Map();
const inFlight = new Set();
let lastId = 0;

export const network = {
  reset() {
    Object.assign(network, {
      isUp: true,
      /** Each request that reached the server, such as `PUT /api/cart`. */
      calls: [],
      /** May change the server's reply, or throw to lose it on its way back. */
      onReply: (_call, bytes) => bytes,
    });
  },
  isIdle: () => inFlight.size === 0,
  /** An app that has quit hears nothing more. */
  dropAll() {
    inFlight.clear();
    events.removeAllListeners();
  },
};
network.reset();

function bytesOf(data) {
  if (data == null) return Buffer.alloc(0);
  const { string, blob } = convertRequestBody(data);
  if (blob) return blobs.get(blob.blobId);
  if (string === undefined) throw new TypeError('React Native cannot send this kind of body.');
  return Buffer.from(string);
}

async function exchange(method, url, headers, body) {
  if (url.startsWith('file://')) return { status: 200, headers: {}, bytes: disk.get(url) };
  if (!network.isUp || !url.startsWith(globalThis.testServerUrl)) throw new Error('No connection');
  const call = `${method} ${new URL(url).pathname}`;
  network.calls.push(call);
  const reply = await new Promise((resolve, reject) =>
    request(url, { method, headers: { ...headers, 'content-length': body.length } }, resolve)
      .on('error', reject)
      .end(body),
  );
  const bytes = network.onReply(call, await buffer(reply));
  return { status: reply.statusCode, headers: reply.headers, bytes };
}

function keepAsBlob(blobId, bytes) {
  blobs.set(blobId, bytes);
  return { blobId, offset: 0, size: bytes.length };
}

export default {
  addListener(event, listener) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  },

  sendRequest(method, _name, url, headers, data, responseType, _incremental, _timeout, onCreated) {
    const id = (lastId += 1);
    const emit = (event, ...values) => inFlight.has(id) && events.emit(event, [id, ...values]);
    const body = bytesOf(data);
    inFlight.add(id);
    onCreated(id);
    exchange(method, url, headers, body)
      .then(
        ({ status, headers: replyHeaders, bytes }) => {
          emit('didReceiveNetworkResponse', status, replyHeaders, url);
          const asBlob = responseType === 'blob';
          emit('didReceiveNetworkData', asBlob ? keepAsBlob(String(id), bytes) : String(bytes));
          emit('didCompleteNetworkResponse', '', false);
        },
        (error) => emit('didCompleteNetworkResponse', error.message, false),
      )
      .finally(() => inFlight.delete(id));
  },

  abortRequest: (id) => inFlight.delete(id),
};
