import { collapseSpace } from '../../formats/text/collapseSpace.js';
import { withoutControls } from '../../formats/text/withoutControls.js';

// "Re:" as mail programs write it in various languages, and the tags that company servers add.
const PREFIX =
  /^(?:(?:re|aw|sv|vs|antw|odp|res|ref|rif|r|ynt|vá|απ|отв|回复|回覆|答复|返信|회신|답장|رد|השב)\s?(?:\[\d+\]|\(\d+\))?\s?[:：]|\[ext(?:ernal)?\]:?)\s?/i;
export const MAX_SUBJECT_LENGTH = 500;
/** The mail server's clock and the device's need not agree. */
const CLOCK_SLACK_MS = 5 * 60_000;

/** A title can hold line breaks, and a header must not. */
export const oneLine = (text) => collapseSpace(withoutControls(text)).trim();

function withoutPrefixes(subject) {
  let rest = oneLine(subject.slice(0, MAX_SUBJECT_LENGTH));
  while (PREFIX.test(rest)) rest = rest.replace(PREFIX, '');
  return rest;
}

export const replySubject = (subject) =>
  `Re: ${oneLine(subject).replace(/^(re: ?)+/i, '')}`.slice(0, MAX_SUBJECT_LENGTH).trim();

const sameSubject = (a, b) => withoutPrefixes(a).toLowerCase() === withoutPrefixes(b).toLowerCase();

/** The ids that a mail cites, nearest parent first. */
export const citedIds = (mail) => [...mail.inReplyTo, ...[...mail.references].reverse()];

export function citedLetter(mail, letters) {
  const byId = new Map(letters.map((letter) => [letter.messageId, letter]));
  return byId.get(citedIds(mail).find((id) => byId.has(id))) ?? null;
}

/**
 * The last resort, for an answer that cites only an id which a provider put in place of ours:
 * the latest earlier letter to its sender with the same subject. `letters` are oldest first.
 */
export const letterBySubject = (mail, letters) =>
  letters.findLast(
    (letter) =>
      letter.outgoing &&
      letter.address === mail.from.address &&
      letter.at <= mail.receivedAt + CLOCK_SLACK_MS &&
      sameSubject(letter.subject, mail.subject),
  ) ?? null;
