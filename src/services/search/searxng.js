import { resolveAddress } from '../../formats/address.js';
import { parseDate } from '../../formats/dates.js';
import { collapseSpace } from '../../formats/text/collapseSpace.js';
import { withoutControls } from '../../formats/text/withoutControls.js';
import { askService, serviceError } from './askService.js';

const lineOf = (value) => (typeof value === 'string' ? collapseSpace(withoutControls(value)).trim() : '');

/** A SearchSource over SearXNG's JSON answers. */
export function createSearxng(http, service) {
  return {
    async query(text, { newsOnly, signal } = {}) {
      const suffix = `&categories=${newsOnly ? 'news' : 'general,news'}`;
      const response = await askService(http, service, text, { signal, suffix });
      const answer = await response.json().catch(() => null);
      if (!Array.isArray(answer?.results)) {
        throw serviceError(service.address, 'did not answer with search results.', 'not-results');
      }
      if (answer.results.length === 0 && answer.unresponsive_engines?.length > 0) {
        throw serviceError(service.address, 'got no answer from its search engines.', 'engines');
      }
      return answer.results.map(toResult).filter((result) => result.url);
    },
  };
}

const toResult = (result) => ({
  title: lineOf(result?.title),
  url: resolveAddress(result?.url),
  feedUrl: null,
  summary: lineOf(result?.content),
  publishedAt: parseDate(lineOf(result?.publishedDate)),
});
