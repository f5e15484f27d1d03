import { createContext, use } from 'react';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { attempt } from '../../stores/feedback';

const CloseSheet = createContext(null);

/** A sheet of SheetActions, each of which closes it. */
export function ActionSheet({ title, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <CloseSheet value={onClose}>{children}</CloseSheet>
    </Sheet>
  );
}

export function SheetAction({ label, hint, active, onPress, ...props }) {
  const close = use(CloseSheet);
  function press() {
    attempt(onPress);
    close();
  }
  return <Row title={label} label={hint} selected={active} onPress={press} {...props} />;
}
