import { useNavigation } from '@react-navigation/native';
import Stamp from 'lucide-react-native/icons/stamp';
import { observer } from 'mobx-react-lite';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { BADGES } from '../../domain/badges/badge';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStores } from '../../hooks/useStores';

export const BadgesButton = observer(function BadgesButton() {
  const navigation = useNavigation();
  const { unlockedCount } = useStores().badgeStore;
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const buttonProps = {
    label: `${unlockedCount} of ${BADGES.length} badges`,
    icon: Stamp,
    onPress: () => navigation.navigate('Badges'),
  };
  return isLargeText || isNarrowWindow ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button {...buttonProps} tone="surface" isCompact />
  );
});
