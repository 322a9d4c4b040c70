import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { Icon, type IconComponent } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './useFieldStyles';

interface PickerFieldProps extends FieldProps {
  icon: IconComponent;
  valueText: string | undefined;
  placeholder: string;
  renderPicker: (closePicker: () => void) => ReactElement;
  /** Adds a button that removes the value. */
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({ icon, valueText, placeholder, renderPicker, onClear, ...fieldProps }: PickerFieldProps) {
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  const canClear = onClear !== undefined && valueText !== undefined;
  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.box, fieldProps.error !== undefined && fieldStyles.invalid]}>
        <Touchable
          aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
          onPress={openPicker}
          style={styles.button}
        >
          <Icon icon={icon} color="primary" />
          <Text variant="rowText" color={valueText === undefined ? 'textSecondary' : 'text'} style={styles.value}>
            {valueText ?? placeholder}
          </Text>
          {!canClear && <Icon icon={ChevronDown} color="textSecondary" size={18} />}
        </Touchable>
        {canClear && <IconButton icon={X} label={`Clear ${fieldProps.label}`} onPress={onClear} />}
      </View>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.md },
  value: { flex: 1, paddingVertical: spacing.md },
});
