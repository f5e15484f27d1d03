import { addOpenSearch, addSearxng } from '../web/searchServices.js';

export function start({ web }) {
  return {
    lines: [
      'Threads: open "What the tide tables leave out", and then its thread. People > Discover suggests two more blogs.',
      `Search service (in Settings): ${addSearxng(web)} or ${addOpenSearch(web)}. Then search for "tide", or add the topic "ferry".`,
    ],
    close() {},
  };
}
