import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { ChineseText } from '../../components/ChineseText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { formatCount } from '../../domain/text/formatCount';
import { spacing } from '../../theme/spacing';

export function OtherTextCard({ texts }: { texts: readonly string[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    texts.length > 0 && (
      <RowGroup>
        <ListRow
          title="Other text on this menu"
          subtitle={`Headings, numbers and notes · ${formatCount(texts.length, 'line')}`}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <ChineseText selectable color="textSecondary" style={{ padding: spacing.lg }}>
            {texts.join('\n')}
          </ChineseText>
        )}
      </RowGroup>
    )
  );
}
