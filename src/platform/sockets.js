import { requireOptionalNativeModule } from 'expo';

let lastId = 0;

/** Mail sockets on the phone, from the local module in modules/mail-socket. */
async function connect(host, port) {
  const native = requireOptionalNativeModule('MailSocket');
  if (!native) throw new Error('Mail needs a full build of the app, and Expo Go is not one');
  const id = ++lastId;
  await native.connect(id, host, port);
  return {
    async read() {
      const bytes = await native.read(id);
      return bytes.length ? bytes : null;
    },
    // A copy, because the native side takes a whole plain array and not a view into a Buffer.
    write: (bytes) => native.write(id, new Uint8Array(bytes)),
    startTls: () => native.startTls(id),
    close: () => native.close(id),
  };
}

export const sockets = { connect };
