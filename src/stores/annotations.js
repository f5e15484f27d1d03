import { exportDocument } from '../platform/documents';
import { getApp } from './app';
import { attempt, toastWithUndo } from './feedback';
import { open } from './navigation';
import { useQuery } from './useQuery';

export const useHighlights = (itemId) =>
  useQuery((app) => app.annotations.highlightsOf(itemId), [itemId], ['highlights']);

export const usePostNote = (itemId) =>
  useQuery((app) => app.annotations.noteOf(itemId), [itemId], ['post_notes']);

export const useAnnotatedPosts = () =>
  useQuery((app) => app.annotations.byPost(), [], ['highlights', 'post_notes', 'items']);

export const editNote = (itemId, highlightId) =>
  open('PostNote', highlightId ? { id: itemId, highlight: highlightId } : { id: itemId });

export const removeHighlight = (id) =>
  attempt(async () => {
    const { annotations } = getApp();
    await annotations.removeHighlight(id);
    toastWithUndo('Highlight removed', () => annotations.restoreHighlight(id));
  });

export const exportHighlights = () =>
  attempt(async () =>
    exportDocument({
      name: 'highlights.md',
      type: 'text/markdown',
      content: await getApp().annotations.exportMarkdown(),
    }),
  );
