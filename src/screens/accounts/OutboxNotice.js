import { Banner } from '../../components/States';
import { counted } from '../../formats/wording';
import { open } from '../../stores/navigation';
import { needsUser, useUnsent } from '../../stores/outbox';
import { RADIUS } from '../../theme';

/** On Today, so that a like or reply that has stopped is not missed. An author not told is no such matter. */
export function OutboxNotice() {
  const stopped = useUnsent().data?.filter((job) => job.account && needsUser(job)) ?? [];
  if (stopped.length === 0) return null;
  return (
    <Banner
      danger
      icon="alert-circle"
      message={`${counted(stopped.length, 'item')} not sent`}
      action={{ label: 'Open outbox', onPress: () => open('Outbox') }}
      style={{ borderRadius: RADIUS.card }}
    />
  );
}
