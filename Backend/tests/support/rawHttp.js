import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

/** One call with its path, headers and bytes exactly as given, which `fetch` would tidy. */
export async function sendRaw(server, { method = 'get', path, token, headers, body }) {
  const request = http.request({
    host: '127.0.0.1',
    port: server.port,
    method,
    path,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  // The server may answer and hang up before it has been sent everything.
  request.on('error', () => {});
  const [response] = await once(request.end(body), 'response');
  return { status: response.statusCode, headers: response.headers, text: await text(response) };
}
