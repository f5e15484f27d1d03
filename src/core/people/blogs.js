import {
  BLOG_HOSTS,
  NOT_BLOGS,
  NOT_BLOGS_ANYWHERE,
  SERVICE_NAMES,
  SHARED_HOSTS,
} from '../../data/notBlogs.js';
import { hostOf, siteOf } from '../../formats/address.js';
import { isLargeMedia } from '../sources/classify.js';

const notBlogs = new Set(NOT_BLOGS);
const sharedHosts = new Set(SHARED_HOSTS);
const platforms = new Set([...BLOG_HOSTS, ...SHARED_HOSTS]);

const ORIGIN_AND_FOLDER = /^(https?:\/\/)(?:[^/?#]*@)?([^/?#]+)\/?([^/?#]*)/i;
const ANY_COUNTRY = new RegExp(`(?:^|\\.)(?:${NOT_BLOGS_ANYWHERE.join('|')})(?:\\.com?)?\\.[a-z]{2,3}$`);
const SERVICE_HOST = new RegExp(
  `^(?:${SERVICE_NAMES.join('|')})\\.(?!com?\\.)[^.]+\\.|\\.(?:gov|mil)(?:\\.\\w\\w)?$`,
);
// A profile or status on any federated server, a shop's product, or a file.
const SERVICE_PATH =
  /\/\/[^/]+\/(?:@[^/]+(?:\/\d+)?\/?$|users\/[^/]+\/statuses\/|products\/|cart$)|\/[^/]+\/[^/]*\.(?:jpe?g|png|gif|webp|svg|pdf|zip|gz|dmg|mp[34])$/i;

/** The blog that an address is on: `key` is the same for all its pages, and `home` is its front page. */
export function blogOf(url) {
  const [, scheme = '', host = '', folder = ''] = ORIGIN_AND_FOLDER.exec(url ?? '') ?? [];
  const site = siteOf(url);
  return folder && (sharedHosts.has(site) || folder[0] === '~')
    ? { key: `${site}/${folder.toLowerCase()}`, home: `${scheme}${host}/${folder}` }
    : { key: site, home: `${scheme}${host}/` };
}

/** The keys that a source or a listed blog goes by: its site's first, then its feed's. */
export const blogKeysOf = ({ url, feedUrl }) =>
  [url, feedUrl].map((address) => blogOf(address).key).filter(Boolean);

const isUnder = (key, parent) => key.endsWith(`.${parent}`) && !platforms.has(parent);

/** `notes.ann.example` belongs to `ann.example`, but `ann.tumblr.com` does not belong to `tumblr.com`. */
export const isSameOwner = (key, other) => key === other || isUnder(key, other) || isUnder(other, key);

/** False for code hosts, shops, social sites, reference works and files. */
export function mayBeBlogOrNews(url) {
  const host = hostOf(url);
  if (!host || platforms.has(blogOf(url).key) || ANY_COUNTRY.test(host) || SERVICE_HOST.test(host))
    return false;
  if (!sharedHosts.has(host) && SERVICE_PATH.test(url.split(/[?#]/)[0])) return false;
  const labels = host.split('.');
  return !labels.some((_, index) => notBlogs.has(labels.slice(index).join('.')));
}

export const mayBeBlog = (url) => mayBeBlogOrNews(url) && !isLargeMedia(url);
