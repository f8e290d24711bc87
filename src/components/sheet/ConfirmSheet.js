import { AppText } from '../AppText';
import { Sheet } from './Sheet';
import { SheetActions } from './SheetActions';
import { useSheet } from './SheetContext';

/** Asks before a destructive action. */
export function ConfirmSheet({ title, message, confirmLabel, cancelLabel, onConfirm }) {
  const { closeSheet } = useSheet();

  function handleConfirm() {
    closeSheet();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      footer={
        <SheetActions
          cancelLabel={cancelLabel}
          label={confirmLabel}
          variant="danger"
          onPress={handleConfirm}
        />
      }
    >
      <AppText variant="body">{message}</AppText>
    </Sheet>
  );
}
