import { counted } from '../../formats/wording';
import { useQuery } from '../../stores/useQuery';
import { GUTTER, RADIUS } from '../../theme';
import { Banner } from '../States';

/** Says how many posts of a scope muted words hide, and offers to show them. */
export function MutedNotice({ scope, shown, onChange }) {
  const { data: count } = useQuery(
    (app) => app.posts.count({ ...scope, onlyMuted: true }),
    [scope],
    ['items'],
  );
  if (!count) return null;
  return (
    <Banner
      icon="volume-mute"
      message={
        shown
          ? `Showing ${counted(count, 'post')} with muted words`
          : `Muted words hide ${counted(count, 'post')}`
      }
      action={{ label: shown ? 'Hide' : 'Show', onPress: () => onChange(!shown) }}
      style={{ marginHorizontal: GUTTER, marginVertical: 5, borderRadius: RADIUS.card }}
    />
  );
}
