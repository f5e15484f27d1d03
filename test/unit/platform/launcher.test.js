import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { ROOT } from '../../../scripts/support/project.js';

const start = (...args) =>
  spawnSync(process.execPath, ['scripts/start.js', ...args], { cwd: ROOT, encoding: 'utf8' });

test('a taken port is a clear error, before any build', async (t) => {
  const server = createServer().listen(0, '127.0.0.1');
  t.after(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();

  const { status, stdout, stderr } = start('--port', String(port), '--no-open');
  assert.deepEqual([status, stdout], [1, '']);
  assert.match(stderr, new RegExp(`^Port ${port} is taken`));
});

test('a wrong option is named, with no stack', () => {
  assert.equal(start('--port', 'abc').stderr, '--port takes a number up to 65535, not "abc".\n');
  assert.equal(start('--prot', '1').stderr, "Unknown option '--prot'\n");
});
