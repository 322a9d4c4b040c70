import Copy from 'lucide-react-native/icons/copy';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChineseText } from '../../../components/ChineseText';
import { useCopyText } from '../../../hooks/useCopyText';

interface ChineseAddressCardProps {
  nameZh: string;
  addressZh: string;
  copiedText: string;
}

export function ChineseAddressCard({ nameZh, addressZh, copiedText }: ChineseAddressCardProps) {
  const copyText = useCopyText();
  return (
    <Card>
      {nameZh !== '' && (
        <ChineseText selectable variant="title">
          {nameZh}
        </ChineseText>
      )}
      {addressZh !== '' && (
        <ChineseText selectable variant="lead">
          {addressZh}
        </ChineseText>
      )}
      <Button label="Copy for a ride app" icon={Copy} tone="primary" isCompact onPress={() => copyText(copiedText)} />
    </Card>
  );
}
