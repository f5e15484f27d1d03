import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Avatar } from '../../components/Picture';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { GUTTER, makeStyles, TARGET } from '../../theme';

const INDENT = 14;
const DEEPEST_INDENT = 6;

/** One line of the folder tree: a `folder` after the arrow that unfolds it, or a `source` after its picture. */
export function TreeRow({ folder, source, depth, isOpen, onToggle, value, selected, onPress }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        selected && styles.selected,
        { paddingLeft: 5 + INDENT * Math.min(depth, DEEPEST_INDENT) },
      ]}
    >
      {folder && (
        <IconButton
          icon={isOpen ? 'chevron-down' : 'chevron-forward'}
          color="primary"
          label={`${isOpen ? 'Collapse' : 'Expand'} ${folder.name}`}
          aria-expanded={isOpen}
          onPress={onToggle}
        />
      )}
      <Tappable aria-current={selected} onPress={onPress} style={styles.body}>
        {source && (
          <View style={styles.picture}>
            <Avatar uri={source.avatarUrl} name={source.title} size={22} />
          </View>
        )}
        <Text
          type="label"
          strong={Boolean(folder)}
          color={selected ? 'primary' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {folder?.name ?? source.title}
        </Text>
        {Boolean(value) && (
          <Text type="small" color="quiet" style={styles.count}>
            {value}
          </Text>
        )}
      </Tappable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: colors.tint },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: GUTTER },
  picture: { width: TARGET, alignItems: 'center' },
  name: { flex: 1, marginLeft: 1 },
  count: { flexShrink: 0, marginLeft: 8 },
}));
