import { encodeWord } from 'nodemailer/lib/mime-funcs';
import MimeNode from 'nodemailer/lib/mime-node';

const ENCODED_WORD_LENGTH = 52;

/**
 * A plain-text mail as `{ envelope, bytes }`. Its own id ends References, so that answers still
 * cite it when a provider replaces Message-ID.
 */
export async function composeMessage(from, message) {
  const { to, subject, text, messageId, inReplyTo, references = [], date } = message;
  const mail = new MimeNode('text/plain; charset=utf-8', { newline: 'windows' });
  mail.setHeader({
    From: from,
    To: { address: to },
    // A title that looks like an encoded word would be decoded by whoever gets it.
    Subject: subject.includes('=?') ? encodeWord(subject, 'B', ENCODED_WORD_LENGTH) : subject,
    Date: new Date(date),
    'Message-ID': messageId,
    ...(inReplyTo && { 'In-Reply-To': inReplyTo }),
    References: [...references, messageId],
  });
  mail.setContent(text);
  return { envelope: mail.getEnvelope(), bytes: await mail.build() };
}
