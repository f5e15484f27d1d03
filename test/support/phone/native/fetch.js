// The native half of expo/fetch, on Node's sockets. Expo's own JavaScript runs above it.
import { network } from '../network';

const { SharedObject } = globalThis.expo;
const states = new WeakMap();

class NativeResponse extends SharedObject {
  get status() {
    return states.get(this).status;
  }

  get url() {
    return states.get(this).url;
  }

  get _rawHeaders() {
    return Object.entries(states.get(this).headers);
  }

  async startStreaming() {
    states
      .get(this)
      .body.on('data', (chunk) => this.emit('didReceiveResponseData', new Uint8Array(chunk)))
      .on('end', () => this.emit('didComplete'))
      .on('error', ({ message }) => this.emit('didFailWithError', message));
    const { errored } = states.get(this).body;
    if (errored) this.emit('didFailWithError', errored.message);
    return null;
  }

  cancelStreaming() {}
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
    this.controller = new AbortController();
  }

  async start(url, { method, headers, credentials, redirect }, body) {
    const options = { method, headers: Object.fromEntries(headers), body, signal: this.controller.signal };
    const answering = network.transport(url, { ...options, allowPrivate: true });
    Object.assign(network.requests.at(-1), { credentials, redirect });
    // A phone's errors carry a message and none of Node's codes.
    const answer = await answering.catch(({ message }) => Promise.reject(new Error(message)));
    states.set(this.response, { ...answer, url });
  }

  cancel() {
    this.controller.abort();
  }
}

globalThis.expo.modules.ExpoFetchModule = { NativeRequest, NativeResponse };
