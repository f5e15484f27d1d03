import { answerTo, reportOn } from '../mail/letters.js';
import { startMailbox } from '../mail/mailbox.js';
import { addNewsletter } from '../mail/newsletter.js';

const FIRST_EPHEMERAL_PORT = 32768;
const FIRST_ANSWER =
  'Thank you for writing. Most posts go out into silence, so a letter makes my day.\n\n' +
  'What made you stop at this one?';
const LATER_ANSWER = 'That is good to know. I may borrow the thought for a later post, with your leave.';

/** A mailbox in which the sample blogs' writers answer, and any other address bounces. */
export async function start({ web }) {
  function onSent(mail) {
    const writer = Object.values(web.blogs).find(({ email }) => email === mail.to[0].address);
    if (!writer) return mailbox.deliver(reportOn(mail));
    const words = `${mail.inReplyTo ? LATER_ANSWER : FIRST_ANSWER}\n\n${writer.author} (a sample answer)`;
    return mailbox.deliver(answerTo(mail, words, { from: { name: writer.author, address: writer.email } }));
  }

  // A connected mailbox holds its ports, so they stay the same between runs when the web's does.
  const ports = web.port < FIRST_EPHEMERAL_PORT && { imapPort: web.port + 20, smtpPort: web.port + 21 };
  const mailbox = await startMailbox({ onSent, ...ports });
  return {
    lines: [
      `Mailbox (More, Accounts): ${mailbox.address}, password ${mailbox.password}`,
      `  IMAP server localhost, port ${mailbox.imap.port}, TLS`,
      `  SMTP server localhost, port ${mailbox.smtp.port}, STARTTLS`,
      '  Reply to a post and its sample writer answers. Any other address bounces.',
      `A newsletter to join:     ${addNewsletter(web, mailbox)}`,
    ],
    extraCertificates: [mailbox.certificate],
    close: mailbox.close,
  };
}
