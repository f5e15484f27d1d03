import { PostList } from '../../components/posts/PostList';
import { EmptyState } from '../../components/States';

export function RecentTab(opening) {
  return (
    <PostList
      scope={{ mark: 'opened' }}
      empty={
        <EmptyState
          icon="time"
          title="Nothing read yet"
          message="Posts that you open are listed here, the latest first."
        />
      }
      {...opening}
    />
  );
}
