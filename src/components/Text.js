import { Text as NativeText } from 'react-native';
import { useTheme } from '../theme';

/** `type` is one of the theme's TYPE, `color` one of its colours. `heading` is a heading's level. */
export function Text({ type = 'body', color = 'text', strong, center, heading, style, ...props }) {
  const theme = useTheme();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        theme.type[type],
        { color: theme.colors[color] },
        strong && { fontWeight: '600' },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
