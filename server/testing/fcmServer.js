import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';
import { connectFcm } from '../adapters/push.js';
import { openFcm } from '../features/notices/push.js';

/** Turns push on. The file is not there, so a store without the stand-in can reach nobody. */
export const PUSH_SETTINGS = { FIREBASE_CREDENTIALS: 'no-such-key.json' };

/** FCM's documented errors, as `[HTTP status, status, errorCode, message]`. */
export const FCM_ERRORS = {
  unregistered: [404, 'NOT_FOUND', 'UNREGISTERED', 'Requested entity was not found.'],
  malformedToken: [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'The registration token is not a valid FCM registration token'],
  invalidArgument: [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'Request contains an invalid argument.'],
  wrongSender: [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'SenderId mismatch'],
  badApnsKey: [401, 'UNAUTHENTICATED', 'THIRD_PARTY_AUTH_ERROR', 'Auth error from APNS'],
  overQuota: [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', 'Quota exceeded.'],
  internal: [500, 'INTERNAL', 'INTERNAL', 'Internal error encountered.'],
}; // prettier-ignore

const ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
const MAX_PAYLOAD_BYTES = 4096;

/**
 * Gives a store the real firebase-admin client, with every socket led to a stand-in on loopback.
 * Set `failures` to say what a token gets in place of delivery.
 */
export async function standInForFcm(t, shop) {
  const fcm = { delivered: [], failures: new Map() };
  const server = createServer(async (request, response) => {
    const { message } = await json(request);
    const size = Buffer.byteLength(JSON.stringify([message.notification, message.data]));
    const failure =
      size > MAX_PAYLOAD_BYTES ? FCM_ERRORS.invalidArgument : fcm.failures.get(message.token);
    response.setHeader('content-type', 'application/json');
    if (!failure) {
      fcm.delivered.push(message);
      return response.end(
        JSON.stringify({ name: `projects/shop/messages/${fcm.delivered.length}` }),
      );
    }
    const [code, status, errorCode, text] = failure;
    const error = { code, status, message: text, details: [{ '@type': ERROR_TYPE, errorCode }] };
    response.writeHead(code).end(JSON.stringify({ error }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  fcm.whileDown = async (work) => {
    await once(server.close(), 'close');
    await work();
    await once(server.listen(port, '127.0.0.1'), 'listening');
  };

  const httpAgent = Object.assign(new Agent({ keepAlive: true }), {
    createConnection: () => connect(port, '127.0.0.1'),
  });
  const credential = { getAccessToken: async () => ({ access_token: 'test', expires_in: 3600 }) };
  const client = await connectFcm({ projectId: 'shop', credential, httpAgent });
  shop.services.set(openFcm, client);
  t.after(async () => {
    await client.close();
    httpAgent.destroy();
    server.close();
  });
  return fcm;
}
