import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { BadgeMedal } from '../../components/art/badges/BadgeMedal';
import { ChineseText } from '../../components/ChineseText';
import { Column } from '../../components/Column';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { getBadgeProgress, type Badge } from '../../domain/badges/badge';
import { formatDate, getCalendarDate } from '../../domain/calendar/calendarDate';
import { useStores } from '../../hooks/useStores';

export const BadgeSheet = observer(function BadgeSheet({ badge, onClose }: { badge: Badge; onClose: () => void }) {
  const { badgeStore, deviceStore } = useStores();
  const unlock = badgeStore.findUnlock(badge.id);
  const statusText = unlock
    ? `Unlocked on ${formatDate(getCalendarDate(unlock.unlockedAt, deviceStore.utcOffsetMinutes), 'long')}`
    : `${getBadgeProgress(badge, badgeStore.counts).label} so far`;
  return (
    <Sheet title={badge.nameEn} onClose={onClose}>
      <Column gap="xs" align="center">
        <BadgeMedal badgeId={badge.id} isUnlocked={unlock !== undefined} size={168} />
        <ChineseText variant="title">{badge.nameZh}</ChineseText>
        <Text color="textSecondary">{badge.pinyin}</Text>
        <Text align="center">{badge.meaning}</Text>
      </Column>
      <RowGroup>
        <ListRow
          leading={unlock ? <IconTile icon={Check} /> : <IconTile icon={Lock} tone="neutral" />}
          title={badge.rule}
          subtitle={statusText}
        />
      </RowGroup>
    </Sheet>
  );
});
