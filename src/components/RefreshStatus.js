import { View } from 'react-native';
import { useOnline, useRefreshProgress } from '../stores/app';
import { Banner, ProgressBar } from './States';

/** Goes under a list's header. The bar floats, so that a refresh does not shift the list. */
export function RefreshStatus() {
  const { running, done, total, outage } = useRefreshProgress((progress) => progress);
  const offline = !useOnline() || outage === 'offline';
  return (
    <View style={{ zIndex: 1 }}>
      {offline && <Banner icon="cloud-offline" message="Offline — showing saved articles" />}
      {!offline && outage === 'portal' && (
        <Banner icon="wifi" message="No site answered. Check the connection, or sign in to this Wi-Fi." />
      )}
      {running && (
        <ProgressBar
          label={`Refreshing: ${done} of ${total}`}
          share={Math.max(0.04, done / total)}
          style={{ position: 'absolute', top: 0, left: 0, right: 0 }}
        />
      )}
    </View>
  );
}
