import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cacheStatements } from '../../../src/platform/statementCache.js';

test('the statement cache frees the least recently used statement, and keeps one in use', () => {
  const prepared = [];
  const released = [];
  const cache = cacheStatements({
    prepare: (sql) => prepared.push(sql) && { sql },
    release: ({ sql }) => released.push(sql),
  });
  for (let index = 0; index < 301; index++) {
    cache.get('often');
    cache.get(`once ${index}`);
  }
  assert.equal(prepared.filter((sql) => sql === 'often').length, 1);
  assert.deepEqual(released, ['once 0', 'once 1']);

  cache.dropAll();
  assert.deepEqual(released.sort(), prepared.sort());
});
