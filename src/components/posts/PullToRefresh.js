import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme';

/** A list's `refreshControl`. */
export function PullToRefresh(props) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
