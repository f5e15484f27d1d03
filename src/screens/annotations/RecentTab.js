import { useState } from 'react';
import { MutedNotice } from '../../components/posts/MutedNotice';
import { PostList } from '../../components/posts/PostList';
import { EmptyState } from '../../components/States';

const OPENED = { mark: 'opened' };

export function RecentTab(opening) {
  const [withMuted, setWithMuted] = useState(false);
  return (
    <PostList
      scope={{ ...OPENED, withMuted }}
      header={<MutedNotice scope={OPENED} shown={withMuted} onChange={setWithMuted} />}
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
