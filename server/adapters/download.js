import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

const TIMEOUT_MS = 30_000;
const MAX_REDIRECTS = 5;

/**
 * Fetches a link that someone else wrote. Each connection, after a redirect too, is made only
 * to a public address. Throws an error whose message says what went wrong.
 * @param {string} link
 * @param {{ maxBytes: number, allowedAddresses?: string[] }} limits
 * @returns {Promise<Buffer>}
 */
export async function download(link, { maxBytes, allowedAddresses = [] }) {
  const filter = { allowIPAddressList: allowedAddresses };
  try {
    const { data } = await axios.get(link, {
      responseType: 'arraybuffer',
      httpAgent: new RequestFilteringHttpAgent(filter),
      httpsAgent: new RequestFilteringHttpsAgent(filter),
      // A proxy would make the connection, out of the filter's sight.
      proxy: false,
      maxRedirects: MAX_REDIRECTS,
      maxContentLength: maxBytes,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return data;
  } catch (error) {
    throw new Error(reasonFor(/** @type {import('axios').AxiosError} */ (error)), { cause: error });
  }
}

/** @param {import('axios').AxiosError} error */
function reasonFor({ code, message, response }) {
  if (message.includes('is not allowed')) return 'It is not a public address.';
  if (message.includes('maxContentLength')) return 'It is too large.';
  if (code === 'ERR_CANCELED') return 'It took too long.';
  return response ? `Its host answered ${response.status}.` : `It could not be fetched (${code}).`;
}
