import { memo } from 'react';
import { PostCard } from '../../components/posts/PostCard';
import { useQuery } from '../../stores/useQuery';

/** A post's card with its thumbnail from the offline copy, so that the list looks the same with no connection. */
export const SavedCard = memo(function SavedCard({ post, ...props }) {
  const { id, imageUrl } = post;
  const thumbnail = useQuery((app) => app.saving.thumbnailOf(id), [id, imageUrl, props.badges]).data;
  return <PostCard {...props} post={{ ...post, imageUrl: thumbnail }} />;
});
