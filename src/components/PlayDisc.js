import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './Icon';

/** The round play or pause sign, for inside a control. */
export function PlayDisc({ playing, loading, size = 44 }) {
  const { colors } = useTheme();
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.primary };
  return (
    // A triangle looks centred when it sits a little to the right.
    <View
      aria-hidden
      style={[disc, { alignItems: 'center', justifyContent: 'center', paddingLeft: playing ? 0 : size / 16 }]}
    >
      {loading ? (
        <ActivityIndicator color={colors.onPrimary} />
      ) : (
        <Icon name={playing ? 'pause' : 'play'} filled color="onPrimary" size={size / 2} />
      )}
    </View>
  );
}
