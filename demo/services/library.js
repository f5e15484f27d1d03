import { addBookshop } from '../library/books.js';
import { sampleHistory } from '../library/history.js';
import { addJobBoard } from '../library/jobs.js';

export function start({ web }) {
  const { ebookUrl, audiobookUrl } = addBookshop(web);
  const historyUrl = web.address('', '/sample-history.jsonl');
  web.override('', '/sample-history.jsonl', async () => ({
    type: 'application/octet-stream',
    body: await sampleHistory(web, ebookUrl),
  }));
  const lines = [
    `A sample ebook (Books, Add):      ${ebookUrl}`,
    `A sample audiobook (Books, Add):  ${audiobookUrl}`,
    `Sample job ads (Jobs, Boards):    ${addJobBoard(web).url}`,
    `Sample past reading:              ${historyUrl}`,
    '  Save it and restore it as a backup, to fill the Morning Paper, the streak and Year in Review.',
  ];
  return { lines, historyUrl, close() {} };
}
