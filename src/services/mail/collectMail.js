import chunk from 'lodash/chunk.js';

import { BOUNCE_SENDERS } from './bounces.js';
import { searchUids } from './imap.js';
import { ID_MARK } from './messageIds.js';
import { readMessage, TELLING_HEADERS } from './readMessage.js';

/** A mail's text comes before its attachments, so a longer one is read only this far. */
const MAX_MAIL_BYTES = 2 * 1024 * 1024;
const TERMS_PER_SEARCH = 20;
const HEADERS_PER_FETCH = 100;
const DAY_MS = 86_400_000;
// An answer may have been archived on another device, or taken for spam.
const FOLDER_USES = ['\\Inbox', '\\Archive', '\\All', '\\Junk'];

/** The server does the first sifting, so not even the headers of other mail are fetched. */
function searchTerms({ correspondents, privateAddresses }) {
  const reports = [
    ...BOUNCE_SENDERS.map((from) => ({ from })),
    { header: { 'content-type': 'delivery-status' } },
  ];
  return [
    { header: { 'in-reply-to': ID_MARK } },
    { header: { references: ID_MARK } },
    { or: reports, body: ID_MARK },
    ...correspondents.map((from) => ({ from })),
    ...privateAddresses.flatMap((address) => [
      { to: address },
      { cc: address },
      ...['delivered-to', 'x-delivered-to', 'x-original-to', 'envelope-to'].map((name) => ({
        header: { [name]: address },
      })),
    ]),
  ];
}

async function foldersToCheck(client, { privateAddresses }) {
  // Some providers file mail for name+tag@ in a folder called tag.
  const tags = privateAddresses.map((address) => /\+([^@]+)@/.exec(address)?.[1]);
  return (await client.list())
    .filter(({ flags }) => !flags.has('\\Noselect'))
    .filter(({ specialUse, name }) => FOLDER_USES.includes(specialUse) || tags.includes(name.toLowerCase()))
    .map(({ path }) => path);
}

async function candidateUids(client, terms, { fromUid, since }) {
  // A day early, because the server compares dates in its own time zone.
  const range = { uid: `${fromUid}:*`, since: new Date(since - DAY_MS), draft: false };
  const found = new Set();
  for (const or of chunk(terms, TERMS_PER_SEARCH)) {
    // Where a server cannot search headers, all of them are fetched and sifted here.
    const uids = await searchUids(client, { ...range, or }).catch(() => searchUids(client, range));
    for (const uid of uids) found.add(uid);
  }
  // A range that ends in * always takes in the newest message, however low its number.
  return [...found].filter((uid) => uid >= fromUid).sort((a, b) => a - b);
}

/** Null for a mail past the parser's limits, which must not hold up the ones behind it. */
async function read(bytes, { uid, internalDate }, { path, uidValidity, specialUse }) {
  const mail = await readMessage(bytes).catch(() => null);
  if (!mail) return null;
  const messageId = mail.messageId ?? `<${uidValidity}.${uid}@${encodeURIComponent(path)}.invalid>`;
  const receivedAt = new Date(internalDate).getTime() || Date.now();
  return { ...mail, messageId, receivedAt, isInAllMail: specialUse === '\\All' };
}

async function collectFolder(client, path, since, watch) {
  const folder = await client.mailboxOpen(path, { readOnly: true });
  const uidValidity = String(folder.uidValidity);
  const known = watch.cursors[path];
  const fromUid = known?.uidValidity === uidValidity ? known.nextUid : 1;
  const cursor = { uidValidity, nextUid: folder.uidNext || fromUid };
  if (!folder.exists || fromUid === folder.uidNext) return cursor;

  const uids = await candidateUids(client, searchTerms(watch), { fromUid, since });
  const byUid = { uid: true };
  for (const batch of chunk(uids, HEADERS_PER_FETCH)) {
    const query = { headers: TELLING_HEADERS, internalDate: true };
    for (const listed of await client.fetchAll(batch, query, byUid)) {
      const headers = listed.headers && (await read(listed.headers, listed, folder));
      if (!headers || !(await watch.wants(headers))) continue;
      const source = { maxLength: MAX_MAIL_BYTES };
      const whole = await client.fetchOne(String(listed.uid), { source }, byUid);
      const mail = whole?.source && (await read(whole.source, listed, folder));
      if (mail) await watch.receive(mail);
    }
  }
  return cursor;
}

/**
 * Hands `watch.receive` each new mail whose headers `watch.wants`, and returns the cursors for the
 * next check. Folders are opened read-only, so no mail is marked, moved or deleted.
 */
export async function collectMail(client, since, watch) {
  const cursors = {};
  for (const path of await foldersToCheck(client, watch)) {
    cursors[path] = await collectFolder(client, path, since, watch);
  }
  return cursors;
}
