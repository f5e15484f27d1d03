import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useTheme } from '../theme';

/** An Ionicon by its plain name, in outline unless `filled`. Without a `label` it is decoration. */
export function Icon({ name, filled, size = 20, color = 'text', label }) {
  const { colors } = useTheme();
  const access = label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <View {...access} style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Ionicons
        name={filled ? name : `${name}-outline`}
        size={size}
        color={colors[color]}
        allowFontScaling={false}
      />
    </View>
  );
}

export function IconDisc({ name, size = 56, color = 'primary' }) {
  const { colors } = useTheme();
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.tint };
  return (
    <View style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}
