import { Buffer } from 'buffer';

import { serverWords } from './failures.js';

const MAX_PLAIN_BYTES = 64 * 1024;

// Each step is a command and the pattern of the last line of its answer, whose group must match.
const IMAP = {
  greeting: '* OK\r\n',
  steps: [
    [null, /^\* (OK)?/i],
    ['T STARTTLS', /^T (OK)?/i],
  ],
};
const SMTP = {
  greeting: '220 ready\r\n',
  steps: [
    [null, /^(?:(220)|\d{3})(?!-)/],
    ['EHLO [127.0.0.1]', /^(?:(250)|\d{3})(?!-)/],
    ['STARTTLS', /^(?:(220)|\d{3})(?!-)/],
  ],
};
const PROTOCOLS = { imap: IMAP, smtp: SMTP };

function lineReader(socket) {
  let unread = '';
  let total = 0;
  return {
    hasUnread: () => unread !== '',
    async next() {
      while (!unread.includes('\n')) {
        const bytes = await socket.read();
        if (!bytes) throw new Error('the server closed the connection');
        total += bytes.length;
        if (total > MAX_PLAIN_BYTES) throw new Error('this is not a mail server');
        unread += Buffer.from(bytes).toString('latin1');
      }
      const line = unread.slice(0, unread.indexOf('\n') + 1);
      unread = unread.slice(line.length);
      return line;
    },
  };
}

/**
 * Speaks the few unencrypted lines that come before STARTTLS, and fails unless the server agrees.
 * A server does not greet again after the handshake, so this returns a greeting to stand in.
 */
export async function askForTls(socket, protocol) {
  const { greeting, steps } = PROTOCOLS[protocol];
  const lines = lineReader(socket);
  for (const [command, lastLine] of steps) {
    if (command) await socket.write(Buffer.from(`${command}\r\n`));
    let answer;
    while (!answer) answer = lastLine.exec(await lines.next());
    if (!answer[1]) throw new Error(serverWords(answer.input));
  }
  // Whatever follows the go-ahead was not encrypted, and could have been written by anyone.
  if (lines.hasUnread()) throw new Error('unexpected data before the handshake');
  return greeting;
}
