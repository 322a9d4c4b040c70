import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/spacing';

interface CardProps extends ViewProps {
  /** Turn off for content that reaches the card's edges, such as rows and banners. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: `0 3px 12px ${colors.shadow}`,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
