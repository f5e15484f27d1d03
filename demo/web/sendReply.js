import { createHash } from 'node:crypto';

/** Writes a handler's reply, with an ETag, and answers 304 when the client already has that version. */
export function sendReply(request, response, reply) {
  const { status = 200, json, ...rest } = typeof reply === 'string' ? { body: reply } : reply;
  const body = json === undefined ? (rest.body ?? '') : JSON.stringify(json);
  const type = rest.type ?? (json === undefined ? 'text/html; charset=utf-8' : 'application/json');
  const headers = { 'content-type': type, ...rest.headers };

  if (status === 200 && request.method === 'GET' && rest.etag !== false) {
    headers.etag = `"${createHash('sha1').update(body).digest('base64url')}"`;
    if (request.headers['if-none-match'] === headers.etag) {
      response.writeHead(304, { etag: headers.etag }).end();
      return;
    }
  }
  response.writeHead(status, { 'content-length': Buffer.byteLength(body), ...headers }).end(body);
}
