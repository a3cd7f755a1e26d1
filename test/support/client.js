import assert from 'node:assert/strict';

/**
 * Calls the API over HTTP. Each method resolves to `{ status, headers, body }`, the body being parsed JSON or a Buffer.
 * The same methods under `ok` insist on a 2xx and resolve to the body alone.
 */
export function createClient(baseUrl, { token, user } = {}) {
  async function request(method, path, { json, body, headers } = {}) {
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json === undefined ? body : JSON.stringify(json),
    });
    const isJson = response.headers.get('content-type')?.includes('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  const methods = {
    request,
    get: (path) => request('GET', path),
    post: (path, json) => request('POST', path, { json }),
    put: (path, json) => request('PUT', path, { json }),
    patch: (path, json) => request('PATCH', path, { json }),
    delete: (path, json) => request('DELETE', path, { json }),
    upload(path, { name, content, type = 'application/octet-stream' }, fields = {}) {
      const body = new FormData();
      for (const [field, value] of Object.entries(fields)) body.append(field, value);
      body.append('file', new Blob([content], { type }), name);
      return request('POST', path, { body });
    },
  };

  const insisting = Object.entries(methods).map(([name, call]) => [
    name,
    async (...args) => {
      const { status, body } = await call(...args);
      if (status >= 300) assert.fail(`${name} ${args[0]} answered ${status}: ${JSON.stringify(body)}`);
      return body;
    },
  ]);
  return { ...methods, ok: Object.fromEntries(insisting), token, user };
}
