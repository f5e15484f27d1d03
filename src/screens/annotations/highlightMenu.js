import { editNote, removeHighlight } from '../../stores/annotations';
import { showMenu } from '../../stores/feedback';
import { copy } from '../../stores/links';

export const showHighlightMenu = ({ id, itemId, text, note }) =>
  showMenu(`“${text}”`, [
    {
      icon: 'create',
      label: note ? 'Edit note' : 'Add note',
      description: note,
      onPress: () => editNote(itemId, id),
    },
    { icon: 'copy', label: 'Copy passage', onPress: () => copy(text) },
    { icon: 'trash', label: 'Remove highlight', danger: true, onPress: () => removeHighlight(id) },
  ]);
