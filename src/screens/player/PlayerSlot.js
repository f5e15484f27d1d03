import { lazyPart } from '../../features/lazyPart';
import { usePlayer } from '../../stores/player';

const MiniPlayer = lazyPart(() => import('./MiniPlayer'), 'MiniPlayer');

export function PlayerSlot() {
  const now = usePlayer((state) => state.now);
  return now && <MiniPlayer now={now} />;
}
