/** @typedef {{ to: string, subject: string, text: string }} Mail */

const TIMEOUT_MS = 10_000;

/**
 * @param {string} url Such as `smtps://user:password@smtp.example.com`.
 * @param {string} from
 */
export async function connectSmtp(url, from) {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    /** @param {Mail & { replyTo?: string }} mail */
    send: ({ to, ...mail }) =>
      transport.sendMail({
        ...mail,
        from,
        // As an object, so that nothing in it is parsed as a second address.
        to: { name: '', address: to },
        headers: { 'Auto-Submitted': 'auto-generated' },
      }),
  };
}
