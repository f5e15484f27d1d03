import { PICTURE_FILES } from '../pictures/index.js';
import { each, escape } from '../web/markup.js';

const HOUR = 3_600_000;

/** The people and posts of a stand-in network, whichever protocol serves them. The user is `me`. */
export function createCommunity(address) {
  let count = 1000;
  const community = {
    address,
    people: [],
    posts: [],
    uploads: [],
    blocked: new Set(),
    reports: [],
    trends: [],
    newId: () => String((count += 1)),

    person(handle, name = `${handle[0].toUpperCase()}${handle.slice(1)} (sample)`) {
      if (!community.people.some((known) => known.handle === handle))
        community.people.push({ id: community.newId(), handle, name });
      return community.people.find((known) => known.handle === handle);
    },

    /** Takes `by`, `text`, `hoursAgo`, `warning`, `sensitive`, `pictures: [{ url, alt }]` and `sharedBy`. */
    addPost({ by, sharedBy, hoursAgo = 0, pictures = [], ...rest }) {
      const post = {
        id: community.newId(),
        author: community.person(by),
        sharedBy: sharedBy && community.person(sharedBy),
        date: new Date(Date.now() - hoursAgo * HOUR).toISOString(),
        pictures,
        ...rest,
      };
      community.posts.unshift(post);
      community.posts.sort((a, b) => b.date.localeCompare(a.date));
      return post;
    },

    addUpload({ bytes, type, alt }) {
      const id = community.newId();
      const upload = { id, bytes, type, alt, url: address(`/files/${id}`) };
      community.uploads.push(upload);
      return upload;
    },

    visible: () => community.posts.filter(({ author }) => !community.blocked.has(author.id)),
    matching: (words) =>
      community.visible().filter(({ text }) => text.toLowerCase().includes(words.toLowerCase())),
    published: () => community.posts.filter(({ author }) => author === community.me),

    /** Pictures, and one plain page that stands for every page of the network's website. */
    publicPage({ pathname }) {
      const upload = community.uploads.find(({ url }) => url === address(pathname));
      if (upload) return { type: upload.type, body: upload.bytes };
      if (Object.hasOwn(PICTURE_FILES, pathname)) return PICTURE_FILES[pathname]();
      const show = ({ author, text }) => `<h2>${escape(author.name)}</h2><p>${escape(text)}</p>`;
      return page(`<p>Everything here is made up.</p>${each(community.visible(), show)}`);
    },
  };
  community.me = community.person('you');
  return community;
}

export const page = (body) =>
  `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><link rel="icon" href="data:,"><title>Sample network</title><h1>Sample network</h1>${body}`;

/** The `limit` posts after the one whose id is `cursor`. */
export function pageAfter(posts, cursor, limit) {
  const start = posts.findIndex(({ id }) => id === cursor) + 1;
  return posts.slice(start, start + limit);
}

export const bearerOf = (request) => request.headers.get('authorization')?.match(/^Bearer (.+)/)?.[1];
