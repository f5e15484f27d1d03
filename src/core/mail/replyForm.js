import { mailAddressIn } from '../../services/mail/addresses.js';
import { quoteRuns } from '../../services/mail/quotedHistory.js';
import { MAX_SUBJECT_LENGTH, oneLine } from '../../services/mail/threading.js';

const MAX_BODY_LENGTH = 50_000;

/** A reply's text without the post's link, which opens it. */
export const withoutLink = (body, link) =>
  link && `${body}\n`.startsWith(`${link}\n`) ? body.slice(link.length).trim() : body;

/** `{ to, subject, body, errors }` as they will be sent. `link` is the post's, unless this answers an answer. */
export function readReplyForm(draft, link) {
  const errors = {};
  const to = mailAddressIn(draft.to);
  const subject = oneLine(draft.subject);
  const text = draft.body.replace(/\r\n?/g, '\n').trim();

  if (!to) errors.to = 'Enter one email address, such as name@example.org.';
  if (!subject) errors.subject = 'Enter a subject.';
  if (subject.length > MAX_SUBJECT_LENGTH)
    errors.subject = `Keep the subject to ${MAX_SUBJECT_LENGTH} characters.`;
  if (text.length > MAX_BODY_LENGTH) errors.body = 'Keep the reply to 50,000 characters.';
  else if (quoteRuns(withoutLink(text, link)).every(({ isQuote }) => isQuote))
    errors.body = 'Write your reply first.';
  return { to, subject, body: link && !text.includes(link) ? `${link}\n\n${text}` : text, errors };
}
