import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { ChineseText } from '../../../components/ChineseText';
import { ListRow } from '../../../components/ListRow';
import { Photo } from '../../../components/Photo';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/calendar/calendarDate';
import type { CheckIn } from '../../../domain/journey/checkIn';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii } from '../../../theme/spacing';

interface CheckInRowProps {
  checkIn: CheckIn;
  /** For a list of one city's check-ins. */
  isTitledByDate?: boolean;
  onOpen: (checkIn: CheckIn) => void;
}

export const CheckInRow = observer(function CheckInRow({ checkIn, isTitledByDate, onOpen }: CheckInRowProps) {
  const styles = useStyles();
  const { photoStorage } = useServices();
  const { contentStore } = useStores();
  const [coverFileName] = checkIn.photoFileNames;
  const nameZh = contentStore.citiesById.get(checkIn.cityId)?.nameZh ?? '中国';
  const thumbnail =
    coverFileName === undefined ? (
      <View aria-hidden style={[styles.thumbnail, styles.nameTile]}>
        <ChineseText
          variant={nameZh.length > 2 ? 'tag' : 'rowTitle'}
          color="primary"
          align="center"
          allowFontScaling={false}
        >
          {nameZh}
        </ChineseText>
      </View>
    ) : (
      <Photo uri={photoStorage.getPhotoUri(coverFileName)} label="Cover photo" style={styles.thumbnail} />
    );
  const subtitle = [!isTitledByDate && formatDate(checkIn.date, 'short'), checkIn.note].filter(Boolean).join(' · ');

  return (
    <ListRow
      leading={thumbnail}
      title={isTitledByDate ? formatDate(checkIn.date, 'full') : contentStore.getCityName(checkIn.cityId)}
      subtitle={
        subtitle === '' ? undefined : (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )
      }
      onPress={() => onOpen(checkIn)}
    />
  );
});

const useStyles = createThemedStyles(colors => ({
  thumbnail: { width: 48, height: 48, borderRadius: radii.tile },
  nameTile: { justifyContent: 'center', padding: 4, backgroundColor: colors.primaryContainer },
}));
