import { createThemedStyles } from '../../theme/createThemedStyles';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme/spacing';

/** The box that text inputs and picker fields share. */
export const useFieldStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.warning },
}));
