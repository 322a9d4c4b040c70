import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listMapLinks, type MapLink, type MapTarget } from '../../domain/addresses/listMapLinks';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Sheet } from '../Sheet';

type OpenSheet = { kind: 'mapChoice'; links: MapLink[] } | { kind: 'mapsUnavailable' } | null;

interface DirectionButtonsProps {
  target: MapTarget;
  onShowToDriver: () => void;
  isCompact?: boolean;
}

export function DirectionButtons({ target, onShowToDriver, isCompact }: DirectionButtonsProps) {
  const { buildSettings, linkOpener } = useServices();
  const [sheet, setSheet] = useState<OpenSheet>(null);

  async function openMapLink(link: MapLink | undefined) {
    setSheet(null);
    if (!link || !(await linkOpener.openUrl(link.url))) {
      setSheet({ kind: 'mapsUnavailable' });
    }
  }

  async function startNavigation() {
    const allLinks = listMapLinks(target, buildSettings.platform);
    const availability = await Promise.all(
      allLinks.map(async ({ probeUrl }) => !probeUrl || linkOpener.canOpenUrl(probeUrl)),
    );
    const links = allLinks.filter((_link, index) => availability[index]);
    if (links.length > 1) {
      setSheet({ kind: 'mapChoice', links });
    } else {
      await openMapLink(links[0]);
    }
  }

  const sizeProps = { isCompact, style: styles.button };
  return (
    <Row canWrap>
      <Button {...sizeProps} label="Show to driver" icon={CarTaxiFront} onPress={onShowToDriver} />
      <Button {...sizeProps} label="Navigate" icon={Navigation} tone="primary" onPress={() => void startNavigation()} />
      {sheet?.kind === 'mapChoice' && (
        <Sheet title="Navigate with" onClose={() => setSheet(null)}>
          <RowGroup>
            {sheet.links.map(link => (
              <ListRow
                key={link.appId}
                leading={<IconTile icon={Navigation} />}
                title={link.appName}
                onPress={() => void openMapLink(link)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {sheet?.kind === 'mapsUnavailable' && (
        <ConfirmSheet
          title="Maps unavailable"
          message="No maps app opened. A driver or a passer-by can read the address in Chinese."
          confirmLabel="Show to driver"
          onConfirm={onShowToDriver}
          onClose={() => setSheet(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
