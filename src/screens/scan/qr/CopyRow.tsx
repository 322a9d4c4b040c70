import Copy from 'lucide-react-native/icons/copy';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useCopyText } from '../../../hooks/useCopyText';

export function CopyRow({ label, value, copiedText = value }: { label: string; value: string; copiedText?: string }) {
  const copyText = useCopyText();
  return (
    <ListRow
      title={value}
      subtitle={label}
      action={
        <IconButton
          icon={Copy}
          label={`Copy ${label.toLowerCase()}`}
          tone="primary"
          onPress={() => copyText(copiedText)}
        />
      }
    />
  );
}
