import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Picture } from './Picture';
import { PlayDisc } from './PlayDisc';

/** A video's still picture. It loads no player. */
export function VideoThumbnail({ uri, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.tint }, style]}>
      <Picture uri={uri} style={StyleSheet.absoluteFill} />
      <PlayDisc size={56} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
