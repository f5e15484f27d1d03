export const DEEPEST_FOLDER = 32;

/**
 * Nests folders and sources. Each node has `folders`, `sources`, its `path` of names and the `sourceIds`
 * of all that is under it. Whatever has lost its parent, as sync can cause, shows at the top.
 */
export function buildTree(folders, sources) {
  const root = { id: null, path: [], folders: [], sources: [] };
  const nodes = new Map(folders.map((folder) => [folder.id, { ...folder, folders: [], sources: [] }]));
  for (const node of nodes.values()) if (isOwnAncestor(node, nodes)) node.parentId = null;
  for (const node of nodes.values()) (nodes.get(node.parentId) ?? root).folders.push(node);
  for (const source of sources) (nodes.get(source.folderId) ?? root).sources.push(source);
  describe(root);
  return root;
}

function isOwnAncestor(node, nodes) {
  const seen = new Set();
  for (let above = nodes.get(node.parentId); above && !seen.has(above); above = nodes.get(above.parentId)) {
    if (above === node) return true;
    seen.add(above);
  }
  return false;
}

function describe(node) {
  for (const child of node.folders) {
    child.parentId = node.id;
    child.path = [...node.path, child.name];
    describe(child);
  }
  node.sourceIds = [
    ...node.sources.map((source) => source.id),
    ...node.folders.flatMap((child) => child.sourceIds),
  ];
}

/** Every folder under the node, each before its children. */
export const foldersUnder = (node) => node.folders.flatMap((child) => [child, ...foldersUnder(child)]);

export const findFolder = (tree, id) => (id ? foldersUnder(tree).find((folder) => folder.id === id) : tree);

/** Unread posts across sources, counting once a post that two of them list. */
export function unreadIn(sourceIds, counts) {
  const chosen = new Set(sourceIds);
  const counted = counts.filter((row) => chosen.has(row.sourceId) && !chosen.has(row.twinSourceId));
  return counted.reduce((total, row) => total + row.unread, 0);
}
