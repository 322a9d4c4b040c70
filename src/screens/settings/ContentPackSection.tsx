import Package from 'lucide-react-native/icons/package';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import type { ContentUpdateState } from '../../stores/ContentUpdateStore';

const STATUS_TEXTS: Record<ContentUpdateState['status'], string> = {
  unavailable: 'In this build, new content arrives with app updates.',
  idle: 'Dishes, phrases, checklist and city tips',
  checking: 'Checking for new content…',
  downloading: 'Downloading new content…',
  installed: 'New content is installed.',
  upToDate: 'You have the latest content.',
  older: 'Your content is newer than the download, so nothing changed.',
  newerFormat: 'The new content needs a newer app. Update the app to get it.',
  oversized: 'The new content is too large for this version of the app, so nothing changed.',
  damaged: 'The download was incomplete or damaged, so nothing changed. Try again later.',
  unreachable: 'The check did not get through. Look at your connection and try again.',
  installFailed: 'The content could not be saved, so nothing changed. Check your phone’s free space.',
};

export const ContentPackSection = observer(function ContentPackSection() {
  const { contentStore, contentUpdateStore } = useStores();
  const { state, canCheck } = contentUpdateStore;
  const checkButton = (
    <IconButton
      icon={RefreshCw}
      label="Check for updates"
      tone="primary"
      isDisabled={!canCheck}
      onPress={() => void contentUpdateStore.checkForUpdate()}
    />
  );
  return (
    <Section title="Offline content">
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Package} />}
          title={`Content version ${contentStore.version}`}
          subtitle={
            <Column gap="xs">
              <Text aria-live="polite" variant="caption" color="textSecondary">
                {STATUS_TEXTS[state.status]}
              </Text>
              {state.status === 'downloading' && <ProgressBar label="Download" fraction={state.fraction} />}
            </Column>
          }
          action={state.status === 'unavailable' ? undefined : checkButton}
        />
      </RowGroup>
    </Section>
  );
});
