/** @import { AppOptions } from 'firebase-admin/app' */
/** @import { SendResponse } from 'firebase-admin/messaging' */
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';

/** @typedef {{ id: string, title: string, text: string, link: string }} Push */

/**
 * `bad_token`: the phone is gone. `bad_push`: FCM will never take this message.
 * `bad_credentials` and `busy`: nothing was sent, and it may work later.
 * @typedef {'sent' | 'bad_token' | 'bad_push' | 'bad_credentials' | 'busy'} Outcome
 */

/** @type {Record<string, Outcome>} */
const OUTCOMES = {
  'messaging/registration-token-not-registered': 'bad_token',
  'messaging/invalid-registration-token': 'bad_token',
  'messaging/invalid-argument': 'bad_push',
  'messaging/invalid-payload': 'bad_push',
  'messaging/mismatched-credential': 'bad_credentials',
  'messaging/third-party-auth-error': 'bad_credentials',
  'messaging/authentication-error': 'bad_credentials',
  'app/invalid-credential': 'bad_credentials',
};

// In code points of up to 4 bytes, which leaves room within FCM's 4,096 bytes.
const MAX_TITLE_LENGTH = 100;
const MAX_TEXT_LENGTH = 500;

/**
 * @param {string} file A Firebase service account's JSON key.
 * @returns {Promise<AppOptions>}
 */
export async function readServiceAccount(file) {
  const { cert } = await import('firebase-admin/app');
  return { credential: cert(file), httpAgent: new Agent({ keepAlive: true }) };
}

/** @param {AppOptions} options */
export async function connectFcm(options) {
  const { deleteApp, initializeApp } = await import('firebase-admin/app');
  const { getMessaging } = await import('firebase-admin/messaging');
  const app = initializeApp(options, randomUUID());
  const messaging = getMessaging(app);
  // Over HTTP/2 one lost connection fails a whole batch, without saying what was delivered.
  messaging.enableLegacyHttpTransport();

  return {
    /**
     * @param {Push} push
     * @param {string[]} tokens At most 500.
     * @returns {Promise<Outcome[]>} In the order of `tokens`.
     */
    async send({ id, title, text, link }, tokens) {
      const { responses, successCount } = await messaging.sendEachForMulticast({
        tokens,
        notification: { title: clip(title, MAX_TITLE_LENGTH), body: clip(text, MAX_TEXT_LENGTH) },
        data: { link },
        // If a reply is lost and the push is sent again, the phone replaces the first.
        android: { notification: { tag: id } },
        apns: { headers: { 'apns-collapse-id': id } },
      });
      return responses.map((response) => outcomeOf(response, successCount > 0));
    },
    close: () => deleteApp(app),
  };
}

/**
 * @param {SendResponse} response
 * @param {boolean} reachedOthers
 * @returns {Outcome}
 */
function outcomeOf({ error }, reachedOthers) {
  if (!error) return 'sent';
  const outcome = OUTCOMES[error.code] ?? 'busy';
  // FCM gives one code for a malformed token and for a malformed message.
  const blamesToken = reachedOthers || /registration token/i.test(error.message);
  return outcome === 'bad_push' && blamesToken ? 'bad_token' : outcome;
}

/** @type {(text: string, length: number) => string} */
const clip = (text, length) => [...text].slice(0, length).join('');
