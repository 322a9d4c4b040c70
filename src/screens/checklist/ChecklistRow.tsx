import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { CheckMark } from '../../components/CheckMark';
import { ChineseText } from '../../components/ChineseText';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ChecklistItem } from '../../domain/checklist/checklist';
import { useStores } from '../../hooks/useStores';
import { useToggleChecklistItem } from '../../hooks/useToggleChecklistItem';
import { spacing } from '../../theme/spacing';
import { ChecklistTags } from './ChecklistTags';

export const ChecklistRow = observer(function ChecklistRow({ item }: { item: ChecklistItem }) {
  const navigation = useNavigation();
  const { checklistStore } = useStores();
  const toggleItem = useToggleChecklistItem(item.id);
  const isDone = checklistStore.isDone(item.id);
  const notes = checklistStore.getNotes(item.id);
  const openDetail = () => navigation.navigate('ChecklistItem', { item });
  return (
    <Row align="flex-start" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        onPress={toggleItem}
        onLongPress={openDetail}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isDone} />
        <Column flex={1} gap="xs">
          <Column>
            <Text variant="rowText" color={isDone ? 'textSecondary' : 'text'}>
              {item.titleEn}
            </Text>
            <ChineseText variant="caption" color="textSecondary">
              {item.titleZh}
            </ChineseText>
          </Column>
          {notes !== '' && <Text variant="caption" numberOfLines={1}>{`Note: ${notes}`}</Text>}
          {!isDone && <ChecklistTags item={item} />}
        </Column>
      </Touchable>
      <Touchable aria-label={`Details: ${item.titleEn}`} onPress={openDetail} style={styles.infoButton}>
        <Icon icon={Info} color="textSecondary" />
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { gap: 0 },
  checkbox: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  infoButton: { padding: 14 },
});
