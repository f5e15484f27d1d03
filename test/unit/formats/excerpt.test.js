import assert from 'node:assert/strict';
import { test } from 'node:test';
import { excerptOf } from '../../../src/formats/text/excerpt.js';

test('an excerpt ends at a word, with one mark, and never inside a character', () => {
  assert.equal(excerptOf('The tide turned.', 30), 'The tide turned.');
  assert.equal(
    excerptOf('The tide turned at about noon. Everybody left.', 34),
    'The tide turned at about noon…',
  );
  assert.equal(excerptOf('🌊'.repeat(30), 31), `${'🌊'.repeat(15)}…`);
});
