import { View } from 'react-native';
import { Button } from '../../components/Button';
import { editNote } from '../../stores/annotations';
import { getApp } from '../../stores/app';
import { attempt } from '../../stores/feedback';
import { makeStyles, RADIUS, SHADOW } from '../../theme';

/** Sits at the foot of the page, clear of the system's own Copy and Look Up menu. */
export function SelectionBar({ post, quote, onDone }) {
  const styles = useStyles();
  const highlight = (next) =>
    attempt(async () => {
      const { id } = await getApp().annotations.highlight(post, quote);
      onDone();
      next?.(id);
    });

  return (
    // In a browser, pressing the mouse here would end the selection before the click.
    <View
      role="toolbar"
      aria-label="Selected text"
      onMouseDown={(event) => event.preventDefault()}
      style={styles.bar}
    >
      <Button icon="color-wand" label="Highlight" onPress={() => highlight()} style={styles.button} />
      <Button
        icon="create"
        label="Add note"
        onPress={() => highlight((id) => editNote(post.id, id))}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    ...SHADOW,
    position: 'absolute',
    bottom: 12,
    alignSelf: 'center',
    flexDirection: 'row',
    maxWidth: '96%',
    borderRadius: 2 * RADIUS.dialog,
    backgroundColor: colors.primary,
    userSelect: 'none',
  },
  button: { flexShrink: 1, borderRadius: 2 * RADIUS.dialog },
}));
