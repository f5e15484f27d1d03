import { answerTo, reportOn } from '../../demo/mail/letters.js';
import { addNewsletter } from '../../demo/mail/newsletter.js';
import { expect, expectAccessible } from '../support/browser.js';
import { button } from '../support/flows.js';
import { connectMailbox, conversation, field, openAnnsPost, writeReply } from '../support/mail/mailPages.js';
import { ANN, mailTest as test } from '../support/mail/mailTest.js';

test('a draft survives leaving and a restart', async ({ composing: page }) => {
  await field(page, 'Message').fill('Half a thought');
  await button(page, 'Back').click();
  await expect(button(page, 'Continue your draft')).toBeVisible();
  await page.reload();
  await button(page, 'Continue your draft').click();
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
  await button(page, 'Discard draft').click();
  await expect(button(page, 'Continue your draft')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, 'Continue your draft')).toBeVisible();
});

test('a refusal and a bounce each fail the reply in the server’s words', async ({
  composing: page,
  mailbox,
}) => {
  mailbox.refusal = 'Mailbox is full';
  await writeReply(page, 'Hello');
  const status = conversation(page).getByRole('status');
  await expect(status).toHaveText(/Failed.*Mailbox is full/);
  mailbox.refusal = null;
  await button(page, 'Retry').click();
  await expect(status).toHaveText(/Sent$/);

  await mailbox.deliver(reportOn(mailbox.sent[0]));
  await button(page, 'Check for answers').click();
  await expect(status).toHaveText(/Failed.*No such user here/);
  await button(page, 'Edit this reply').click();
  await expect(field(page, 'Message')).toHaveValue(/Hello$/);
});

test('a reply waits while offline, and its answer is marked on the card and on Today', async ({
  composing: page,
  mailbox,
  setOffline,
}) => {
  await setOffline(true);
  await writeReply(page, 'Hello');
  await expect(conversation(page)).toContainText('Waiting for a connection');
  await setOffline(false);
  await expect(conversation(page).getByRole('status')).toHaveText(/Sent$/);

  await page.goto('/feeds');
  await mailbox.deliver(answerTo(mailbox.sent[0], 'Hello to you', { from: ANN }));
  await page.reload();
  await expect(page.getByText('New answer')).toBeVisible();
  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('button', { name: /Ann on “Tides/ }).click();
  await button(page, 'Read the answer').click();
  await expect(conversation(page)).toBeInViewport();
  await expect(conversation(page)).toContainText('Hello to you');
  await button(page, 'Back').click();
  await expect(page.getByText('New answer')).toHaveCount(0);
});

test('“Use my mail app” is remembered, and its replies show as handed off', async ({ page, web }) => {
  await openAnnsPost(page, web);
  await page.evaluate(() => (window.open = (url) => (window.openedUrl = url)));
  await button(page, 'Reply').click();
  await button(page, 'Use my mail app').click();
  await button(page, 'Open in mail app').click();
  await expect(page.getByRole('alert')).toHaveText([/Enter one email address/, /Write your reply/]);
  await field(page, 'To').fill('ann+home@ann.example');
  await field(page, 'Message').fill('Fish & chips?');
  await button(page, 'Open in mail app').click();
  await expect(conversation(page).getByRole('status')).toHaveText(/Handed off to your mail app$/);
  expect(await page.evaluate(() => window.openedUrl)).toMatch(
    /^mailto:ann%2Bhome@ann\.example\?subject=Re%3A%20Tides.*Fish%20%26%20chips%3F$/,
  );

  await page.reload();
  await button(page, 'Reply').click();
  await expect(field(page, 'To')).toHaveValue('ann+home@ann.example');
});

test('a newsletter is confirmed by its link, read and unsubscribed from', async ({
  page,
  context,
  web,
  mailbox,
}) => {
  const site = addNewsletter(web, mailbox);
  await page.goto('/newsletters');
  await button(page, 'Connect a mailbox').click();
  await connectMailbox(page, mailbox, mailbox.password);
  await button(page, 'Make an address').click();
  await expect(page.getByText('A test mail to it arrived.')).toBeVisible();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy').click();
  const address = await page.evaluate(() => navigator.clipboard.readText());
  expect(address).toMatch(/^you\+\w+@mail\.example$/);

  const opens = async (control) => (await Promise.all([context.waitForEvent('page'), control.click()]))[0];
  const other = await context.newPage();
  await other.goto(`${site}subscribe?to=${encodeURIComponent(address)}`);
  await button(page, 'Check for issues').click();
  await page.getByText('Confirm your subscription').click();
  await expect(
    (await opens(page.getByRole('link', { name: /\/confirm\?/ }))).getByText('You are subscribed'),
  ).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Check for issues').click();
  await expect(page.getByText('The causeway comes up for air')).toBeVisible();
  await expectAccessible(page);
  await page.getByText('The causeway comes up for air').click();
  await expect(page.getByRole('cell', { name: 'Saturday' })).toBeVisible();
  await expect(page.locator('img[src*="open.gif"]')).toHaveCount(0);
  await button(page, 'Unsubscribe').click();
  const confirmation = page.getByRole('dialog').getByRole('button', { name: 'Unsubscribe' });
  await expect((await opens(confirmation)).getByText('You are unsubscribed')).toBeVisible();
});
