import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { CONTROL_HEIGHT, spacing } from '../../theme/spacing';
import { getMaxFontScale, typography } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { useFieldStyles } from './useFieldStyles';

export interface InputProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function Input({ leading, trailing, isInvalid, onBlur, style, ...inputProps }: InputProps) {
  const colors = useColors();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.box, isFocused && fieldStyles.focused, isInvalid && fieldStyles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 4,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus state.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
}));
