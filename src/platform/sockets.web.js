const RELAY_GONE = 'The launcher on this computer is not running';

/** A page cannot open a mail socket, so the relay opens it: see relay/sockets.js. */
async function connect(host, port) {
  const relay = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/relay/socket`);
  relay.binaryType = 'arraybuffer';
  await new Promise((resolve, reject) => {
    relay.onopen = resolve;
    relay.onerror = () => reject(new Error(RELAY_GONE));
  });

  // Commands never overlap: there is one read at a time, and none during a TLS handshake.
  let waiting;
  let failure;
  relay.onmessage = ({ data }) => {
    if (typeof data !== 'string') return waiting.resolve(new Uint8Array(data));
    const { error } = JSON.parse(data);
    if (error) failure = new Error(error);
    else waiting.resolve(true);
  };
  const settleClosed = () => (failure ? waiting?.reject(failure) : waiting?.resolve(null));
  relay.onclose = settleClosed;

  const ask = (command) =>
    new Promise((resolve, reject) => {
      waiting = { resolve, reject };
      if (relay.readyState === WebSocket.OPEN) relay.send(JSON.stringify(command));
      else settleClosed();
    });
  // A closed relay must never pass for a finished handshake.
  const confirm = async (command) => {
    if ((await ask(command)) !== true) throw new Error(RELAY_GONE);
  };

  await confirm({ command: 'connect', host, port });
  return {
    read: () => ask({ command: 'read' }),
    async write(bytes) {
      if (relay.readyState !== WebSocket.OPEN) throw failure ?? new Error('Connection closed');
      relay.send(bytes);
    },
    startTls: () => confirm({ command: 'startTls' }),
    close: () => relay.close(),
  };
}

export const sockets = { connect };
