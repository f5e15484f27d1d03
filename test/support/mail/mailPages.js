import { expect } from '../browser.js';
import { button } from '../flows.js';

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const conversation = (page) => page.getByRole('list', { name: 'Your conversation' });

/** Follows a blog by Ann with one post, and opens that post. */
export async function openAnnsPost(page, web, email) {
  const html = '<p>The tide went out a long way.</p><p>It came back.</p>';
  const blog = web.addBlog({
    name: 'ann',
    title: 'Ann’s blog',
    author: 'Ann',
    email,
    posts: [{ slug: 'tides', title: 'Tides — 潮', html }],
  });
  await page.goto(`/add?url=${encodeURIComponent(blog.feedUrl)}`);
  await button(page, 'Find feed').click();
  await button(page, 'Follow').click();
  await expect(button(page, 'Follow')).toBeHidden();
  await page.getByRole('tab', { name: 'Feeds' }).click();
  await page.getByText('Tides — 潮').filter({ visible: true }).first().click();
  await expect(button(page, 'Reply')).toBeVisible();
  return blog.posts[0];
}

/** Fills in and submits the mailbox form on the Accounts screen. */
export async function connectMailbox(page, mailbox, password) {
  await field(page, 'Email address').fill(mailbox.address);
  await field(page, 'Password').fill(password);
  for (const name of ['IMAP', 'SMTP']) {
    const { host, port, security } = mailbox[name.toLowerCase()];
    await field(page, `${name} host`).fill(host);
    await field(page, `${name} port`).fill(String(port));
    const choices = page.getByRole('radiogroup', { name: `${name} security` });
    await choices.getByRole('radio', { name: security.toUpperCase(), exact: true }).click();
  }
  await button(page, 'Connect mailbox').click();
}

export async function writeReply(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}
