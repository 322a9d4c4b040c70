import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Tag } from '../../components/Tag';
import { listPhotoPages, type AnalyzedPage } from '../../domain/menuScan/analyzeMenuScan';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/spacing';
import { OutlinedPhoto } from './OutlinedPhoto';

/** The strip's share of the window's height. */
const HEIGHT_RATIO = 0.26;

/** The scan's photos, one at a time, each cropped to the strip around its first dish. */
export function ScanPhotoStrip({ scanId, pages }: { scanId: string; pages: AnalyzedPage[] }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  const stripSize = { width: size.width, height: useWindowDimensions().height * HEIGHT_RATIO };
  const photoPages = listPhotoPages(pages);
  return (
    photoPages.length > 0 && (
      <View onLayout={onLayout} style={styles.strip}>
        <FlatList
          horizontal
          pagingEnabled
          initialNumToRender={1}
          windowSize={3}
          data={photoPages}
          keyExtractor={page => page.photoFileName}
          renderItem={({ item: page, index }) => (
            <View style={[styles.page, stripSize]}>
              <View style={{ top: -getCropOffset(page, stripSize) }}>
                <OutlinedPhoto page={page} scale={size.width / page.width} />
              </View>
              <View style={styles.zoomButton}>
                <IconButton
                  icon={Maximize2}
                  label="View the whole photo"
                  tone="onPhoto"
                  onPress={() => navigation.navigate('MenuPhoto', { scanId, pageIndex: index })}
                />
              </View>
              {photoPages.length > 1 && (
                <View style={styles.pageNumber}>
                  <Tag label={`Page ${index + 1} of ${photoPages.length}`} tone="onPhoto" />
                </View>
              )}
            </View>
          )}
        />
      </View>
    )
  );
}

function getCropOffset(page: AnalyzedPage, stripSize: Size): number {
  const scale = stripSize.width / page.width;
  const maxOffset = page.height * scale - stripSize.height;
  const firstItemTop = Math.min(...page.items.map(item => item.frame?.top ?? Infinity)) * scale;
  // A negative maximum means that the photo is shorter than the strip, and is centred in it.
  return maxOffset < 0 ? maxOffset / 2 : Math.min(maxOffset, Math.max(0, firstItemTop - 2 * spacing.xxl));
}

const useStyles = createThemedStyles(colors => ({
  strip: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.photoBackground },
  page: { overflow: 'hidden' },
  zoomButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  pageNumber: { position: 'absolute', top: spacing.sm, left: spacing.sm },
}));
