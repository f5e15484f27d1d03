import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../../theme';

export const SERIF = {
  fontFamily: Platform.select({
    ios: 'Georgia',
    android: 'serif',
    default: 'Georgia, "Times New Roman", serif',
  }),
};

export const SHEET = { width: '100%', maxWidth: 960, alignSelf: 'center' };

const NARROWEST_COLUMN = 170;

/** How many columns fit a view at this text size, 0 until it has been measured. Give the view `onLayout`. */
export function useColumns(most) {
  const [width, setWidth] = useState(0);
  const fitting = Math.floor(width / (NARROWEST_COLUMN * Math.max(1, useTheme().scale)));
  return {
    columns: width && Math.max(1, Math.min(most, fitting)),
    // A screen that lies under another has no width.
    onLayout: ({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width),
  };
}
