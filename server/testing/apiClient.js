export const PASSWORD = 'correct horse battery';

/**
 * Calls the API as a guest or as `session`'s account. `get`, `post` and the like give the body
 * of a 200 and throw otherwise; `call` gives `{ status, headers, body, bytes }` whatever comes.
 */
export function apiClient(send, { token, user } = {}) {
  async function call(method, path, body, headers = {}) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const reply = await send({
      method,
      path: `/api${path}`,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(body !== undefined && {
          'content-type': isJson ? 'application/json' : 'application/octet-stream',
        }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = reply.bytes.toString();
    return {
      ...reply,
      body: reply.headers['content-type']?.includes('json') ? JSON.parse(text) : text,
    };
  }

  const expectOk =
    (method, defaultBody) =>
    async (path, body = defaultBody) => {
      const reply = await call(method, path, body);
      if (reply.status !== 200)
        throw new Error(`${method} ${path}: ${reply.status} ${reply.bytes}`);
      return reply.body;
    };

  return {
    token,
    user,
    call,
    get: expectOk('GET'),
    post: expectOk('POST', {}),
    put: expectOk('PUT', {}),
    patch: expectOk('PATCH', {}),
    delete: expectOk('DELETE'),
  };
}
