import { useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button, IconButton } from '../../components/Button';
import { Avatar } from '../../components/Picture';
import { Row } from '../../components/Row';

const ROWS_AT_ONCE = 100;
const FEW_SOURCES = 40;

const useToggled = create(() => ({}));

function visibleRows(node, isOpen, depth = 0) {
  return [
    ...node.folders.flatMap((folder) => [
      { folder, depth },
      ...(isOpen(folder) ? visibleRows(folder, isOpen, depth + 1) : []),
    ]),
    ...node.sources.map((source) => ({ source, depth })),
  ];
}

/** Nested folders and their sources. `rowProps({ folder, source })` gives each Row its action and value. */
export function FolderTree({ tree, rowProps }) {
  const toggled = useToggled();
  const [limit, setLimit] = useState(ROWS_AT_ONCE);
  const isOpen = (folder) => toggled[folder.id] ?? tree.sourceIds.length <= FEW_SOURCES;
  const rows = visibleRows(tree, isOpen);

  const toggle = (folder) => (
    <IconButton
      icon={isOpen(folder) ? 'chevron-down' : 'chevron-forward'}
      label={`${isOpen(folder) ? 'Collapse' : 'Expand'} ${folder.name}`}
      aria-expanded={isOpen(folder)}
      onPress={() => useToggled.setState({ [folder.id]: !isOpen(folder) })}
    />
  );

  return (
    <View>
      <View role="list" aria-label="Folders and sources">
        {rows.slice(0, limit).map(({ folder, source, depth }) => (
          <View key={(folder ?? source).id} role="listitem" aria-level={depth + 1}>
            <Row
              depth={depth}
              title={folder?.name ?? source.title}
              icon="folder"
              leading={source && <Avatar uri={source.avatarUrl} name={source.title} size={22} />}
              control={folder && toggle(folder)}
              {...rowProps({ folder, source })}
            />
          </View>
        ))}
      </View>
      {rows.length > limit && (
        <Button
          look="plain"
          label={`Show more (${rows.length - limit} left)`}
          onPress={() => setLimit(limit + 3 * ROWS_AT_ONCE)}
        />
      )}
    </View>
  );
}
