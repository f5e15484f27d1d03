import { escapeHtml } from '../html/escapeHtml.js';
import { withoutControls } from '../text/withoutControls.js';

const quoted = (text) => `"${escapeHtml(withoutControls(text ?? ''))}"`;
const newFolder = () => ({ folders: new Map(), feeds: [] });

function folderAt(root, path) {
  return path.reduce((parent, name) => {
    if (!parent.folders.has(name)) parent.folders.set(name, newFolder());
    return parent.folders.get(name);
  }, root);
}

function writeFolder({ folders, feeds }, indent, lines) {
  for (const [name, folder] of folders) {
    lines.push(`${indent}<outline text=${quoted(name)} title=${quoted(name)}>`);
    writeFolder(folder, `${indent}  `, lines);
    lines.push(`${indent}</outline>`);
  }
  for (const { title, feedUrl, siteUrl } of feeds) {
    const site = siteUrl ? ` htmlUrl=${quoted(siteUrl)}` : '';
    lines.push(
      `${indent}<outline type="rss" text=${quoted(title)} title=${quoted(title)} xmlUrl=${quoted(feedUrl)}${site}/>`,
    );
  }
  return lines;
}

/** OPML 2.0 for what parseOpml returns. `folders` gives the order of folders, and keeps empty ones. */
export function writeOpml({ feeds, folders = [] }) {
  const root = newFolder();
  for (const path of folders) folderAt(root, path);
  for (const feed of feeds) folderAt(root, feed.folder ?? []).feeds.push(feed);
  return `<?xml version="1.0" encoding="UTF-8"?>
<opml version="2.0">
  <head>
    <title>Blog RSS Reader subscriptions</title>
  </head>
  <body>
${writeFolder(root, '    ', []).join('\n')}
  </body>
</opml>
`;
}
