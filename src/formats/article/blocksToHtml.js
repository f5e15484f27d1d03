import { DomUtils } from 'htmlparser2';
import { holderOf } from './pageBlocks.js';
import { closest, isInline, isMedia } from './pageTree.js';

const NEEDS_PARENT = /^(tr|tbody|thead|tfoot)$/;
const KEEPS_OWN_TAG = /^(p|pre|ul|ol|dl|table|blockquote|figure|h[1-6])$/;
const MEANS_SOMETHING_EMPTY = /^(br|hr|td|th|source|a)$/;
// Cleaning drops these with their contents, but some sites wrap the whole page in one.
const PLAIN_BOXES = /^(html|head|body|form|fieldset)$/;

/** The markup of the given blocks with everything else cut away. It changes the tree that they are in. */
export function blocksToHtml(blocks) {
  if (blocks.length === 0) return '';
  const kept = new Set();
  for (const block of blocks) {
    for (let node of block.nodes) for (; node && !kept.has(node); node = node.parent) kept.add(node);
  }
  const isFiller = (node) =>
    node.type === 'text'
      ? !node.data.trim()
      : (MEANS_SOMETHING_EMPTY.test(node.name) || (isInline(node) && !isMedia(node))) &&
        node.children.every(isFiller);
  const prune = (node) => {
    if (!node.children || isMedia(node)) return;
    if (PLAIN_BOXES.test(node.name)) node.name = 'div';
    node.children = node.children.filter((child) => kept.has(child) || isFiller(child));
    node.children.forEach(prune);
  };
  const holder = holderOf(blocks);
  const root = closest(holder, ({ name }) => !NEEDS_PARENT.test(name)) ?? holder;
  prune(root);
  return DomUtils.getOuterHTML(KEEPS_OWN_TAG.test(root.name) ? root : root.children, {
    encodeEntities: 'utf8',
  });
}
