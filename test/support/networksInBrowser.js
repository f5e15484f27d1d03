import { expect } from '@playwright/test';
import { button } from './flows.js';

const connectedTo = (page, { url }) =>
  expect(page.getByText(`Connected to ${new URL(url).host}`)).toBeVisible();

export async function connectMastodon(page, server) {
  await page.goto('/accounts?need=mastodon');
  await page.getByLabel('Mastodon server').fill(server.url);
  await page.getByLabel('Mastodon token').fill(server.auth.issueToken());
  await button(page, 'Use token').click();
  await connectedTo(page, server);
}

export async function connectAtproto(page, server) {
  await page.goto('/accounts?need=atproto');
  await page.getByLabel('AT Protocol server').fill(server.url);
  await page.getByLabel('Handle').fill(server.handle);
  await page.getByLabel('App password').fill(server.password);
  await page.getByLabel('Website').fill(server.url);
  await button(page, 'Sign in to Bluesky').click();
  await connectedTo(page, server);
}
