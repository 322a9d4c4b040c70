import Package from 'lucide-react-native/icons/package';
import { observer } from 'mobx-react-lite';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useStores } from '../../hooks/useStores';

export const ContentPackSection = observer(function ContentPackSection() {
  const { contentStore } = useStores();
  return (
    <Section title="Offline content">
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Package} />}
          title={`Content version ${contentStore.version}`}
          subtitle="Dishes, phrases, checklist and city tips"
        />
      </RowGroup>
    </Section>
  );
});
