// One WebSocket carries every request of a page, since a browser opens only six connections to a host.
//
// page to relay:  [id + request body]  { type: 'request', id, url, method, headers, allowPrivate }
//                 { type: 'read', id, bytes }  { type: 'cancel', id }
// relay to page:  { type: 'response', id, status, headers }  [id + body bytes]...
//                 then { type: 'end', id } or, at any point, { type: 'error', id, message, code }

export const FETCH_PATH = '/relay/fetch';

/** The relay stops reading a response while the page has this many of its bytes unread. */
export const WINDOW_BYTES = 1024 * 1024;

const ID_BYTES = 4;

export function packBytes(id, bytes) {
  const frame = new Uint8Array(ID_BYTES + bytes.length);
  new DataView(frame.buffer).setUint32(0, id);
  frame.set(bytes, ID_BYTES);
  return frame;
}

export const unpackBytes = (frame) => ({
  id: new DataView(frame.buffer, frame.byteOffset, frame.byteLength).getUint32(0),
  bytes: frame.subarray(ID_BYTES),
});
