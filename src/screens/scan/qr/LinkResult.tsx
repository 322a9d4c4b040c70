import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useOpenWebPage } from '../../../hooks/useOpenWebPage';
import { spacing } from '../../../theme/spacing';
import { CopyRow } from './CopyRow';

export function LinkResult({ host, url }: { host: string; url: string }) {
  const openWebPage = useOpenWebPage();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup>
        <CopyRow label="Link" value={host} copiedText={url} />
        <Text variant="caption" color="textSecondary" numberOfLines={3} style={{ margin: spacing.lg }}>
          {url}
        </Text>
      </RowGroup>
      {isConfirming ? (
        // Cancel takes the position of "Open link", so a double tap opens nothing.
        <>
          <Notice
            title={`Open ${host}?`}
            message="Anyone can stick a code on a table. Do not pay or sign in unless you trust the site."
          >
            <Button
              label="Yes, open it"
              icon={ExternalLink}
              tone="surface"
              isCompact
              onPress={() => openWebPage(url)}
            />
          </Notice>
          <Button label="Cancel" tone="muted" onPress={() => setIsConfirming(false)} />
        </>
      ) : (
        <Button label="Open link" icon={ExternalLink} tone="primary" onPress={() => setIsConfirming(true)} />
      )}
    </>
  );
}
