import { observer } from 'mobx-react-lite';
import { PhotoViewer } from '../../components/PhotoViewer';
import { listPhotoPages } from '../../domain/menuScan/analyzeMenuScan';
import type { ScreenProps } from '../routes';
import { MenuPendingScreen } from './MenuPendingScreen';
import { OutlinedPhoto } from './OutlinedPhoto';
import { useAnalyzedScan } from './useAnalyzedScan';

export const MenuPhotoScreen = observer(function MenuPhotoScreen({ route }: ScreenProps<'MenuPhoto'>) {
  const state = useAnalyzedScan(route.params.scanId);
  if (state.status !== 'ready') {
    return <MenuPendingScreen status={state.status} />;
  }
  return (
    <PhotoViewer
      title="Menu photo"
      caption="Pinch to zoom, and tap an outline to open it. A line with no outline was not checked."
      photos={listPhotoPages(state.scan.pages)}
      initialIndex={route.params.pageIndex}
      renderPhoto={(page, { width, height }) => (
        <OutlinedPhoto page={page} scale={Math.min(width / page.width, height / page.height)} isZoomable />
      )}
    />
  );
});
