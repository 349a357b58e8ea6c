import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

const RESPONSE_TIMEOUT_MS = 30_000;

export const getRouteName = ({ method, path }) =>
  `${method.toUpperCase()} ${path}`;

const encodeBody = (route, body) => {
  if (body === undefined || Buffer.isBuffer(body)) {
    return { contentType: 'application/octet-stream', payload: body };
  }
  if (route.bodyFormat === 'form') {
    return {
      contentType: 'application/x-www-form-urlencoded',
      payload: new URLSearchParams(body).toString(),
    };
  }
  return { contentType: 'application/json', payload: JSON.stringify(body) };
};

/** Serializes the input of `route` into the argument of `sendRequest`. */
export const encodeRequest = (route, { params, query, body, token }) => {
  const pathname = route.path.replace(
    /[:*](\w+)/g,
    (_match, name) => params[name],
  );
  const { contentType, payload } = encodeBody(route, body);
  return {
    method: route.method,
    path: query ? `${pathname}?${new URLSearchParams(query)}` : pathname,
    headers: {
      'content-type': contentType,
      ...(token && { authorization: `Bearer ${token}` }),
    },
    payload,
  };
};

/** Unlike `fetch`, sends `path` and `headers` without normalizing them. Rejects on a timeout. */
export const sendRequest = async (
  baseUrl,
  { method, path, headers, payload = '' },
) => {
  const clientRequest = request(baseUrl, {
    method,
    path,
    headers: { 'content-length': Buffer.byteLength(payload), ...headers },
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  const [response] = await once(clientRequest.end(payload), 'response');
  return { status: response.statusCode, text: await text(response) };
};
