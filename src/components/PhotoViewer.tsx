import type { ReactNode } from 'react';
import { useLayoutSize, type Size } from '../hooks/useLayoutSize';
import { usePageIndex } from '../hooks/usePageIndex';
import { BackButton } from './BackButton';
import { Column } from './Column';
import { ForcedColorScheme } from './ForcedColorScheme';
import { Pager } from './Pager';
import { Screen } from './Screen';
import { Text } from './Text';
import { TopBar } from './TopBar';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps<Photo> {
  title: string;
  caption: string;
  photos: readonly Photo[];
  initialIndex: number;
  renderPhoto: (photo: Photo, maxSize: Size) => ReactNode;
}

/** A full screen that shows one zoomable photo at a time. */
export function PhotoViewer<Photo>({ title, caption, photos, initialIndex, renderPhoto }: PhotoViewerProps<Photo>) {
  const { size, onLayout } = useLayoutSize();
  const [index, stepIndex] = usePageIndex(initialIndex, photos.length);
  const photo = photos[index];
  return (
    <ForcedColorScheme scheme="dark">
      <Screen
        isScrollable={false}
        topBar={<TopBar leading={<BackButton appearance="close" />} title={title} />}
        footer={
          <>
            <Text variant="caption" color="textSecondary" align="center">
              {caption}
            </Text>
            <Pager index={index} count={photos.length} onStep={stepIndex} />
          </>
        }
      >
        <Column flex={1} onLayout={onLayout}>
          <ZoomableView key={index} size={size} onSwipe={stepIndex}>
            {photo !== undefined && renderPhoto(photo, size)}
          </ZoomableView>
        </Column>
      </Screen>
    </ForcedColorScheme>
  );
}
