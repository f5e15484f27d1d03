import { serverWords } from './failures.js';
import { ownIdsIn } from './messageIds.js';

export const BOUNCE_SENDERS = ['mailer-daemon', 'postmaster'];
const ONLY_DELAYED = /\b(delay(ed)?|warning|still trying|will (be )?retr(y|ied))\b/i;

const reportField = (report, name) =>
  new RegExp(`^${name}:(?:[ \\t]*[\\w-]+;)?(.*(?:\\r?\\n[ \\t].*)*)`, 'im').exec(report)?.[1].trim();

/** Whether a mail is a server's report on a delivery, as far as its headers tell. */
export function isDeliveryReport({ from, contentType, returnPath }) {
  if (/report-type="?(global-)?delivery-status/i.test(contentType)) return true;
  // A person may write from postmaster@, but only a server sends with no return path.
  const sender = from.address.split('@')[0];
  return sender === 'mailer-daemon' || (sender === 'postmaster' && !returnPath.includes('@'));
}

/**
 * `{ messageIds, reason }` when a report says that delivery failed for good, otherwise null.
 * `report` is its RFC 3464 status part, where it has one, and `returned` what it sends back.
 */
export function readBounce({ subject, text, report, returned }) {
  const action = reportField(report, 'Action');
  if (action ? !/^failed/i.test(action) : ONLY_DELAYED.test(subject)) return null;
  const reason = reportField(report, 'Diagnostic-Code') ?? /\b5\d\d[ -].*/.exec(text)?.[0] ?? subject;
  return { messageIds: ownIdsIn(`${returned}\n${text}`), reason: serverWords(reason) };
}
