import { expect, expectAccessible } from '../support/browser.js';
import { button } from '../support/flows.js';
import { connectMailbox } from '../support/mail/mailPages.js';
import { mailTest as test } from '../support/mail/mailTest.js';

test('an unfollowed newsletter stays away until it is followed again', async ({ page, mailbox }) => {
  await page.goto('/newsletters');
  await button(page, 'Connect a mailbox').click();
  await connectMailbox(page, mailbox, mailbox.password);
  await button(page, 'Make an address').click();
  const to = await page.getByText(/^you\+\w+@mail\.example$/).textContent();
  const deliver = (subject) =>
    mailbox.deliver({ from: 'Tide Table <post@tides.example>', to, subject, text: 'Hi' });
  await deliver('Issue 1');
  await button(page, 'Check for issues').click();
  await expect(page.getByText('Issue 1')).toBeVisible();

  await page.goto('/sources');
  await button(page, /Tide Table/)
    .first()
    .click();
  await button(page, 'Unfollow').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Unfollow/ })
    .first()
    .click();
  await expect(button(page, 'Unfollow')).toBeHidden();
  await deliver('Issue 2');
  await page.goto('/newsletters');
  await button(page, 'Check for issues').click();
  await expect(button(page, 'Follow Tide Table')).toBeVisible();
  await expect(page.getByText('No issues yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Follow Tide Table').click();
  await expect(page.getByText('Issue 2')).toBeVisible();
});
