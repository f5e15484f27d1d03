// The sample mailbox as a child process, for Jest: there the mail libraries are built for the phone, and
// could not serve. Every mail is answered in an old encoding. Sends its settings to its parent when ready.
import { startMailbox } from '../../../demo/mail/mailbox.js';

const HELLO_IN_WINDOWS_1251 = '=CF=F0=E8=E2=E5=F2';

const mailbox = await startMailbox({
  onSent(mail) {
    process.send(mail);
    const headers = [
      `From: Ann <${mail.to[0].address}>`,
      `In-Reply-To: ${mail.messageId}`,
      'Content-Type: text/plain; charset=windows-1251',
      'Content-Transfer-Encoding: quoted-printable',
    ];
    return mailbox.deliver({ raw: [...headers, '', HELLO_IN_WINDOWS_1251].join('\r\n') });
  },
});
process.on('disconnect', mailbox.close).send(mailbox);
