import { AwsClient } from 'aws4fetch';
import { Refusal } from '../refusals.js';

const TIMEOUT_MS = 8000;
const RETRIES = 2;

/** @param {string} cause */
const unavailable = (cause) =>
  new Refusal(503, 'images_unavailable', `The store's photo storage ${cause}. Please try again.`);

/**
 * S3-compatible storage. The bucket stays private: the server reads from it and serves the files.
 * @param {import('../settings.js').Settings} settings
 * @returns {import('./imageStore.js').ImageStore}
 */
export function imagesInBucket(settings) {
  const bucketUrl = String(settings.S3_BUCKET_URL).replace(/\/$/, '');
  const client = new AwsClient({
    accessKeyId: String(settings.S3_ACCESS_KEY_ID),
    secretAccessKey: String(settings.S3_SECRET_ACCESS_KEY),
    region: settings.S3_REGION,
    service: 's3',
    retries: RETRIES,
  });

  /**
   * The reply's body, or null when there is no such file.
   * @param {string} path
   * @param {RequestInit} [init]
   */
  async function send(path, init) {
    const { status, ok, body } = await client
      .fetch(`${bucketUrl}/${path}`, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) })
      .then(async (reply) => ({
        status: reply.status,
        ok: reply.ok,
        body: Buffer.from(await reply.arrayBuffer()),
      }))
      .catch(() => Promise.reject(unavailable("can't be reached")));
    if (ok) return body;
    const code = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1];
    if (code === 'NoSuchKey') return null;
    throw unavailable(`answered ${code ?? status}`);
  }

  return {
    async put(name, bytes) {
      const headers = { 'content-type': 'image/webp' };
      await send(name, { method: 'PUT', headers, body: new Uint8Array(bytes) });
    },
    get: (name) => send(name),
    async remove(name) {
      await send(name, { method: 'DELETE' });
    },
    async list() {
      /** @type {string[]} */
      const names = [];
      let page;
      do {
        const after = encodeURIComponent(names.at(-1) ?? '');
        page = String(await send(`?list-type=2&start-after=${after}`));
        // Our names hold nothing that XML escapes.
        names.push(...Array.from(page.matchAll(/<Key>([^<]+)<\/Key>/g), ([, name]) => name));
      } while (page.includes('<IsTruncated>true</IsTruncated>'));
      return names;
    },
  };
}
