// Carries one call to the school system over HTTP.
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { Agent, request } from 'undici';

export function createTransport({ url, key }) {
  const base = url.replace(/\/+$/, '');
  // It follows no redirect, which would hand passwords to another address.
  const dispatcher = new Agent();

  return async function exchange(path, { body, etag }, signal) {
    const response = await request(base + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        Authorization: `Bearer ${key}`,
        'Accept-Encoding': 'gzip',
        ...(body && { 'Content-Type': 'application/json' }),
        ...(etag && { 'If-None-Match': etag }),
      },
      body: JSON.stringify(body),
      dispatcher,
      signal,
    });
    const { statusCode: status, headers } = response;
    const bytes = await response.body.bytes();
    const zipped = status === 200 && headers['content-encoding'] === 'gzip';
    const text = new TextDecoder().decode(zipped ? await promisify(gunzip)(bytes) : bytes);
    return { status, etag: headers.etag?.toString() ?? null, text };
  };
}
