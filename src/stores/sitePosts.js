import { useRef, useState } from 'react';
import { SITE_POST_TABLES } from '../core/sitePosts';
import { getApp } from './app';
import { attempt } from './feedback';
import { open } from './navigation';
import { useQuery } from './useQuery';

export const useSitePostsAbout = (itemId) =>
  useQuery((app) => app.sitePosts.about(itemId), [itemId], SITE_POST_TABLES);

export const usePhotoUri = (path) => useQuery((app) => app.files.uri(path, 'image/jpeg'), [path]).data;

export const openDraft = ({ id, kind, itemId }) =>
  kind === 'reply' ? open('BlogReply', { id: itemId, draft: id }) : open('Note', { draft: id });

export const editUnsent = (sitePost) =>
  attempt(async () => {
    await getApp().sitePosts.withdraw(sitePost.id);
    openDraft(sitePost);
  });

/** A draft being written. `change` takes new fields, or a function of the latest draft, and stores it at once. */
export function useDraft(initial) {
  const [draft, setDraft] = useState(initial);
  const latest = useRef(initial);

  function change(fields) {
    latest.current = {
      ...latest.current,
      ...(typeof fields === 'function' ? fields(latest.current) : fields),
    };
    setDraft(latest.current);
    return attempt(() => getApp().sitePosts.drafts.save(latest.current));
  }
  return [draft, change];
}
