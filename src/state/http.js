import axios from 'axios';
import { SERVER_URL } from '../platform/server';

const TIMEOUT_MS = 10_000;

/**
 * @typedef {Pick<import('axios').AxiosRequestConfig,
 *   'method' | 'data' | 'params' | 'headers' | 'timeout' | 'responseType' | 'transformRequest'> & { url: string }} Request
 */

/**
 * @typedef {object} ApiError
 * @property {number} status 0 when the store could not be reached.
 * @property {string} code
 * @property {string} message Ready to show.
 * @property {Record<string, string>} [fields]
 * @property {object} [beside] What the reply held next to `error`.
 */

const client = axios.create({ baseURL: `${SERVER_URL}/api`, timeout: TIMEOUT_MS });

/** @type {ApiError} */
export const UNREACHABLE = {
  status: 0,
  code: 'unreachable',
  message: "We couldn't reach the store. Check your connection and try again.",
};

/**
 * @param {Request} request
 * @param {string | null} token
 * @returns {Promise<{ data: unknown, error?: undefined } | { error: ApiError }>}
 */
export async function send(request, token) {
  const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  try {
    return { data: (await client.request({ ...request, headers })).data };
  } catch (thrown) {
    if (!axios.isAxiosError(thrown)) throw thrown;
    // A reply that is not ours, such as a proxy's 502, also means that the store is away.
    const { error, ...beside } = thrown.response?.data ?? {};
    return {
      error: error?.code ? { ...error, status: thrown.response?.status, beside } : UNREACHABLE,
    };
  }
}

/**
 * The message to show for whatever a call threw.
 * @param {unknown} error
 */
export const messageOf = (error) =>
  /** @type {Partial<ApiError> | undefined} */ (error)?.message ??
  'Something went wrong. Please try again.';
