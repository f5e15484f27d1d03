import { quoted } from '../../src/services/mail/quotedHistory.js';

/** An answer to a sent mail, as a mail program writes one: new words on top, the old ones quoted. */
export const answerTo = (mail, words, changes) => ({
  from: mail.to[0],
  to: mail.from,
  subject: mail.subject,
  inReplyTo: mail.messageId,
  references: mail.references,
  text: `${words}\n\nOn ${new Date(mail.date).toUTCString()}, ${mail.from.address} wrote:\n${quoted(mail.text)}\n`,
  ...changes,
});

/** A delivery report (RFC 3464) that sends a mail's headers back. */
export const reportOn = (mail, { action = 'failed', diagnostic = '550 5.1.1 No such user here' } = {}) => ({
  raw: [
    'From: Mail Delivery System <MAILER-DAEMON@mail.example>',
    `To: ${mail.from.address}`,
    'Subject: Delivery Status Notification',
    `Message-ID: <${crypto.randomUUID()}@mail.example>`,
    'Content-Type: multipart/report; report-type=delivery-status; boundary=part',
    '',
    '--part',
    '',
    'This is a report on a message that you sent.',
    '--part',
    'Content-Type: message/delivery-status',
    '',
    `Final-Recipient: rfc822; ${mail.to[0].address}`,
    `Action: ${action}`,
    `Diagnostic-Code: smtp; ${diagnostic}`,
    '--part',
    'Content-Type: text/rfc822-headers',
    '',
    `Message-ID: ${mail.messageId}`,
    `References: ${mail.references}`,
    '--part--',
    '',
  ].join('\r\n'),
});
