import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { observer } from 'mobx-react-lite';
import { ALLERGEN_ICONS } from '../../components/allergens/allergenIcons';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { hasRestrictions } from '../../domain/allergens/formatRestrictions';
import type { MenuItem } from '../../domain/menu/menuItem';
import type { StatusFilter } from '../../domain/menuScan/groupItemsByStatus';
import { MAX_PAGE_COUNT, type PhotoFailure, type PhotoFailureReason } from '../../domain/menuScan/menuScan';
import { useStores } from '../../hooks/useStores';
import type { StackNavigation } from '../routes';
import { formatScanCounts } from './formatScanCounts';

const FAILURE_TEXTS: Record<PhotoFailureReason, string> = {
  noText: 'had no readable text',
  unreadableFile: 'did not open',
  recognizerFailed: 'stopped the text reader',
  pageLimit: `is past the limit of ${MAX_PAGE_COUNT} pages`,
};

interface ScanSummaryProps {
  scanId: string;
  groups: Record<StatusFilter, MenuItem[]>;
  failures?: PhotoFailure[];
}

export const ScanSummary = observer(function ScanSummary({ scanId, groups, failures = [] }: ScanSummaryProps) {
  const navigation = useNavigation<StackNavigation>();
  const { trip } = useStores().tripStore;
  return (
    <>
      <Row justify="space-between" canWrap>
        <Column style={{ maxWidth: '100%' }}>
          <Text role="heading" variant="heading">
            {formatScanCounts(groups, trip)}
          </Text>
          <Text variant="caption" color="textSecondary">
            Recipes vary. Always ask staff.
          </Text>
        </Column>
        <Button
          label="Add page"
          icon={Camera}
          tone="primary"
          isCompact
          onPress={() => navigation.push('Scan', { mode: 'menu', scanId })}
        />
      </Row>
      {failures.length > 0 && (
        <Notice
          icon={ImageOff}
          title="Not every photo was checked"
          message={failures
            .map(({ photoNumber, reason }) => `Photo ${photoNumber} ${FAILURE_TEXTS[reason]}.`)
            .join(' ')}
        />
      )}
      {!hasRestrictions(trip) && (
        <Notice icon={ShieldAlert} message="You have no allergens set, so nothing is flagged.">
          <Button label="Set allergens" tone="surface" isCompact onPress={() => navigation.navigate('EditAllergens')} />
        </Notice>
      )}
      {trip.allergenIds.includes('peanut') && (
        <Notice icon={ALLERGEN_ICONS.peanut} message="Many kitchens cook in peanut oil, whatever the dish." />
      )}
    </>
  );
});
