// Runs the reference servers, and does for the test what their operators would. See support/atproto.js.
import { createHmac } from 'node:crypto';
import { TestNetwork } from '@atproto/dev-env';

const network = await TestNetwork.create({ dbPostgresSchema: 'reader' });

const commands = {
  settle: () => network.processAll(),
  reports: () =>
    network.ozone.ctx.db.db
      .selectFrom('moderation_event')
      .selectAll()
      .where('action', 'like', '%Report')
      .execute(),

  /** The same token, properly signed but out of date. */
  expire(token) {
    const [header, payload] = token.split('.');
    const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), exp: 1 };
    const signed = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
    return `${signed}.${createHmac('sha256', network.pds.ctx.accountManager.jwtKey).update(signed).digest('base64url')}`;
  },
};

process.on('message', async ({ command, input }) => process.send({ result: await commands[command](input) }));
process.on('disconnect', () => process.exit());
process.send({ result: network.pds.url });
