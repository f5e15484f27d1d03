import PostalMime from 'postal-mime';

import { answerTo } from '../../demo/mail/letters.js';
import { test as base, expect } from '../support/browser.js';
import { startDovecot } from '../support/mail/dovecot.js';
import { button } from '../support/flows.js';
import { connectMailbox, conversation, field, openAnnsPost, writeReply } from '../support/mail/mailPages.js';

const test = base.extend({
  dovecot: async ({}, use) => {
    const dovecot = await startDovecot(['sam', 'ann']);
    await use(dovecot);
    await dovecot.close();
  },
  relayOptions: ({ dovecot }, use) => use({ extraCertificates: [dovecot.certificate] }),
});

for (const security of ['tls', 'starttls']) {
  test(`a reply and its answer, through Dovecot by ${security}`, async ({ page, web, dovecot }) => {
    const mailbox = dovecot.mailbox('sam', security);
    await openAnnsPost(page, web, 'ann@mail.test');
    await button(page, 'Reply').click();
    await connectMailbox(page, mailbox, 'wrong');
    await expect(page.getByRole('alert')).toHaveText('Sign-in refused by mail server');
    await field(page, 'Password').fill(dovecot.password);
    await button(page, 'Connect mailbox').click();
    await writeReply(page, 'سلام, and thank you.');
    await expect(conversation(page).getByRole('status')).toHaveText(/Sent$/);

    const arrived = await dovecot.stored('ann');
    expect(arrived).toHaveLength(1);
    const mail = await PostalMime.parse(arrived[0].bytes);
    expect(mail).toMatchObject({ subject: 'Re: Tides — 潮', text: expect.stringContaining('سلام') });
    await dovecot.deliver(mailbox.address, { from: 'bank@mail.test', subject: 'Statement', text: 'Private' });
    await dovecot.deliver(mailbox.address, answerTo(mail, 'ありがとう'));
    await button(page, 'Check for answers').click();
    await expect(conversation(page).getByRole('listitem')).toHaveText([/سلام/, /ありがとう/]);

    const flagsIn = async (folder) => (await dovecot.stored('sam', folder)).map(({ flags }) => flags);
    await expect.poll(() => flagsIn('Sent')).toEqual(['S']);
    expect(await flagsIn()).toEqual(['', '']);
  });
}

test('a newsletter arrives through Dovecot', async ({ page, dovecot }) => {
  await page.goto('/newsletters');
  await button(page, 'Connect a mailbox').click();
  await connectMailbox(page, dovecot.mailbox('sam', 'tls'), dovecot.password);
  await button(page, 'Make an address').click();
  await expect(page.getByText('A test mail to it arrived.')).toBeVisible();

  const address = await page.getByText(/^sam\+\w+@mail\.test$/).textContent();
  const html = '<p>Low water is at six.</p><img src="https://tides.example/wf/open?id=7">';
  await dovecot.deliver(address, {
    from: 'Tide Table <post@mail.test>',
    to: 'list@mail.test',
    subject: 'Issue 1',
    html,
  });
  await button(page, 'Check for issues').click();
  await page.getByText('Issue 1').click();
  await expect(page.getByRole('paragraph').filter({ hasText: 'Low water is at six.' })).toBeVisible();
  await expect(page.locator('img[src*="tides.example"]')).toHaveCount(0);
});
