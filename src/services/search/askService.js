import { hostOf } from '../../formats/address.js';
import { UserError } from '../../formats/UserError.js';

const LARGEST_ANSWER = 5 * 1024 * 1024;
const TIMEOUT_MS = 20_000;

export const requestService = (http, url, { from, signal }) =>
  http.request(url, {
    purpose: 'Search service',
    from,
    signal,
    maxBytes: LARGEST_ANSWER,
    timeoutMs: TIMEOUT_MS,
  });

export const serviceError = (address, fault, code) => new UserError(`${hostOf(address)} ${fault}`, { code });

/** Sends the words to a service that the user entered: `{ address, template }`. Resolves to a 2xx answer. */
export async function askService(http, { address, template }, text, { signal, suffix = '' }) {
  // A word that starts with one of these is a command to SearXNG, such as a jump to another site.
  const words = text.replace(/(^|\s)[!:<]+/g, '$1');
  const url = template.replaceAll('{searchTerms}', encodeURIComponent(words)) + suffix;
  const response = await requestService(http, url, { from: address, signal });
  if (response.ok) return response;
  if (response.status === 429)
    throw serviceError(address, 'is limiting searches. Try again later.', 'slow-down');
  const code = response.status === 403 ? 'refused' : 'status';
  throw serviceError(address, `did not run the search (${response.status}).`, code);
}
