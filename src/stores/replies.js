import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { ACCOUNT_TABLES } from '../core/accounts';
import { OUTBOX_TABLES } from '../core/outbox';
import { UserError } from '../formats/UserError';
import { openLink } from '../platform/links';
import { writeMailto } from '../services/mail/addresses';
import { getApp, useSetting } from './app';
import { attempt } from './feedback';
import { open } from './navigation';
import { useAccount } from './outbox';
import { useQuery } from './useQuery';

const SAVE_EVERY_MS = 300;

/** Accounts brings the user back to the reply once there is a way to send it. */
export function openAccountsFor({ itemId, answerId }) {
  const then = `/reply/${encodeURIComponent(itemId)}${answerId ? `?answer=${answerId}` : ''}`;
  open('Accounts', { need: 'mail', then });
}

/** Starts a reply from anywhere. `target` is `{ itemId, answerId? }`, and `passage` is text to quote. */
export const startReply = (target, passage) =>
  attempt(async () => {
    const app = getApp();
    if (passage?.trim()) await app.replyDrafts.quote(target, passage);
    if (!(await app.mailbox.replyRoute())) openAccountsFor(target);
    else open('Reply', { id: target.itemId, answer: target.answerId });
  });

export const editReply = (letter) =>
  attempt(async () => startReply(await getApp().replies.reopen(letter.id)));

export async function handOffReply(target, reply) {
  await openLink(writeMailto(reply)).catch(() => {
    throw new UserError('No mail app opened. Install one, or connect your mailbox in Accounts.');
  });
  return getApp().replies.handOff(target, reply);
}

export const useReplyRoute = () =>
  useQuery((app) => app.mailbox.replyRoute(), [useSetting('replyByMailApp')], ACCOUNT_TABLES);

export const useMailAccount = () => useAccount('mail');

export const useMailCheck = () => useQuery((app) => app.mailCheck.status(), [], ['device_state']).data ?? {};

export const useConversation = (itemId) =>
  useQuery(
    async (app) => ({
      letters: await app.replies.conversation(itemId),
      draftIds: await app.replyDrafts.idsFor(itemId),
    }),
    [itemId],
    ['letters', 'reply_drafts', ...OUTBOX_TABLES],
  );

export const useUnseenAnswers = () =>
  useQuery((app) => app.replies.unseenAnswers(), [], ['letters']).data ?? [];

/** A draft that is stored as it is typed. `flush` comes before sending or discarding it. */
export function useDraft({ itemId, answerId }, opened) {
  const [draft, setDraft] = useState(opened);
  const save = useMemo(() => {
    const store = (latest) => attempt(() => getApp().replyDrafts.save({ itemId, answerId }, latest));
    return debounce(store, SAVE_EVERY_MS, { leading: true, maxWait: SAVE_EVERY_MS });
  }, [itemId, answerId]);
  useEffect(() => () => void save.flush(), [save]);

  function change(field, value) {
    const next = { ...draft, [field]: value };
    setDraft(next);
    save(next);
  }
  const suggestRecipient = (to) => setDraft((current) => ({ ...current, to: current.to || to }));
  return { draft, change, suggestRecipient, flush: save.flush };
}
