import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWrite } from '../hooks/useWrite';
import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';

export interface Deletion {
  title: string;
  message: string;
  onDelete: () => Promise<void>;
}

/** An icon button that deletes after a confirm step. */
export function DeleteButton({ label = 'Delete', title, message, onDelete }: Deletion & { label?: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteRecord = useWrite(onDelete);
  return (
    <>
      <IconButton icon={Trash} label={label} tone="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel="Yes, delete"
          isDestructive
          onConfirm={deleteRecord}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
