import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textSecondary" />}
      trailing={value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />}
    />
  );
}
