import { EMERGENCY_SERVICES } from '../../domain/emergency/emergencyServices';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/spacing';
import { ChineseText } from '../ChineseText';
import { Grid } from '../Grid';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { EMERGENCY_ICONS } from './emergencyIcons';
import { useDialer } from './useDialer';

/** Uses no store and no navigation, so it also works before onboarding and after a failed start. */
export function EmergencyCallButtons() {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const { dialNumber, fallbackSheet } = useDialer();
  return (
    <>
      <Grid columnCount={2}>
        {EMERGENCY_SERVICES.map(({ phoneNumber, nameEn, nameZh }) => (
          <Touchable
            key={phoneNumber}
            aria-label={`Call ${phoneNumber}, ${nameEn}`}
            onPress={() => dialNumber(phoneNumber)}
            style={styles.button}
          >
            <Row justify="space-between" gap="xs">
              <Text variant="numeral" color="onFill">
                {phoneNumber}
              </Text>
              <IconTile icon={EMERGENCY_ICONS[phoneNumber]} tone="onFill" isRound />
            </Row>
            <Row justify="space-between" gap="xs" canWrap>
              <Text variant={isNarrowWindow ? 'label' : 'rowTitle'} color="onFill">
                {nameEn}
              </Text>
              <ChineseText variant="caption" color="onFill">
                {nameZh}
              </ChineseText>
            </Row>
          </Touchable>
        ))}
      </Grid>
      {fallbackSheet}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 116,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.dangerFill,
  },
}));
