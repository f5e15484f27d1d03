import { useLike } from '../../stores/likes';

export function LikeAction({ post, Action }) {
  const { liked, toggle } = useLike(post);
  return <Action icon="heart" label={liked ? 'Unlike' : 'Like'} active={liked} onPress={toggle} />;
}
