import Mail from 'lucide-react-native/icons/mail';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

const SUBJECT = 'Travel Survival Kit feedback';

export const FeedbackRow = observer(function FeedbackRow() {
  const { buildSettings, linkOpener } = useServices();
  const { contentStore } = useStores();
  const copyText = useCopyText();
  const [isMailUnavailable, setIsMailUnavailable] = useState(false);
  const versionText = `App ${buildSettings.appVersion} (${buildSettings.platform}), content ${contentStore.version}`;

  async function openMailComposer() {
    const body = `\r\n\r\n${versionText}`;
    const url = `mailto:?subject=${encodeURIComponent(SUBJECT)}&body=${encodeURIComponent(body)}`;
    setIsMailUnavailable(!(await linkOpener.openUrl(url)));
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Mail} />}
        title="Send feedback"
        subtitle="Opens your mail app"
        onPress={() => void openMailComposer()}
      />
      {isMailUnavailable && (
        <ConfirmSheet
          title="No mail app found"
          message="You can write from any mail service, to the contact address on the app’s store page. The version details help us follow up."
          confirmLabel="Copy version details"
          onConfirm={() => copyText(`${SUBJECT}\n${versionText}`)}
          onClose={() => setIsMailUnavailable(false)}
        />
      )}
    </>
  );
});
