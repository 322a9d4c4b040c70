import { Button } from './Button';
import { Column } from './Column';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  /** Says what will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on every exit, including just before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, onClose } = props;

  function confirmAction() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="xl">
        <Text color="textSecondary">{message}</Text>
        <Column gap="sm">
          <Button label={confirmLabel} tone={isDestructive ? 'dangerFill' : 'primaryFill'} onPress={confirmAction} />
          <Button label={cancelLabel} tone="muted" onPress={onClose} />
        </Column>
      </Column>
    </Sheet>
  );
}
