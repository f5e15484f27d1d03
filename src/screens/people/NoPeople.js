import { Button } from '../../components/Button';
import { EmptyState } from '../../components/States';
import { open } from '../../stores/navigation';

export function NoPeople({ title }) {
  return (
    <EmptyState
      icon="people"
      title={title}
      message="Follow someone who writes on their own site, and they appear here."
    >
      <Button label="Discover blogs" onPress={() => open('People', { segment: 'discover' })} />
      <Button label="Paste address" look="outlined" onPress={() => open('Add')} />
    </EmptyState>
  );
}
