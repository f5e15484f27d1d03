import { searchUids } from './imap.js';

const findSentFolder = async (client) =>
  (await client.list()).find((folder) => folder.specialUse === '\\Sent')?.path;

async function holds(client, path, messageId) {
  await client.mailboxOpen(path, { readOnly: true });
  // Where a provider replaces Message-ID, our id is still in References.
  const or = [{ header: { 'message-id': messageId } }, { header: { references: messageId } }];
  return (await searchUids(client, { or })).length > 0;
}

export async function isInSent(client, messageId) {
  const path = await findSentFolder(client);
  return Boolean(path) && holds(client, path, messageId);
}

/** Some providers file a copy by themselves, so this looks before it adds one. */
export async function fileInSent(client, messageId, bytes) {
  const path = (await findSentFolder(client)) ?? (await client.mailboxCreate('Sent')).path;
  if (await holds(client, path, messageId)) return;
  await client.append(path, bytes, ['\\Seen']);
}
