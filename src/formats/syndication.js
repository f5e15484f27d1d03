// The one lazy way to the XML parser. With two, Metro would move it into the browser's first load.
export { parseFeed } from './feed/parseFeed.js';
export * from './openSearch.js';
export { parseOpml } from './opml/parseOpml.js';
