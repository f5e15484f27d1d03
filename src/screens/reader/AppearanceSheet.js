import { LineWidthRow, TextSizeRow, ThemeRow } from '../../components/AppearanceRows';
import { Sheet } from '../../components/Sheet';

export function AppearanceSheet({ onClose }) {
  return (
    <Sheet title="Text and theme" onClose={onClose}>
      <ThemeRow />
      <TextSizeRow />
      <LineWidthRow />
    </Sheet>
  );
}
