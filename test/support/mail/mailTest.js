import { startMailbox } from '../../../demo/mail/mailbox.js';
import { expect, test } from '../browser.js';
import { button } from '../flows.js';
import { connectMailbox, field, openAnnsPost } from './mailPages.js';

export const ANN = { name: 'Ann', address: 'ann@ann.example' };

/** Browser tests with a sample mailbox that the relay trusts. */
export const mailTest = test.extend({
  mailbox: async ({}, use) => {
    const mailbox = await startMailbox();
    await use(mailbox);
    await mailbox.close();
  },
  relayOptions: ({ mailbox }, use) => use({ extraCertificates: [mailbox.certificate] }),
  /** The page on Compose Reply, with the mailbox connected. */
  composing: async ({ page, web, mailbox }, use) => {
    await openAnnsPost(page, web, ANN.address);
    await button(page, 'Reply').click();
    await connectMailbox(page, mailbox, mailbox.password);
    await expect(field(page, 'Message')).toBeVisible();
    await use(page);
  },
});
