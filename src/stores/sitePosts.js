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
