import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { CheckMark } from '../../components/CheckMark';
import { Column } from '../../components/Column';
import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ChecklistItem } from '../../domain/checklist/checklist';
import { describeDueDate } from '../../domain/checklist/describeDueDate';
import type { ChecklistProgress } from '../../domain/checklist/getChecklistProgress';
import { useDelayedValue } from '../../hooks/useDelayedValue';
import { useStores } from '../../hooks/useStores';
import { useToggleChecklistItem } from '../../hooks/useToggleChecklistItem';
import { spacing } from '../../theme/spacing';

/** A ticked task stays this long, so that its tick is seen and a double tap cannot tick the next task. */
const NEXT_TASK_DELAY_MS = 600;

export const ChecklistCard = observer(function ChecklistCard() {
  const navigation = useNavigation();
  const { progress } = useStores().checklistStore;
  const nextItem = useDelayedValue(progress.nextBlockingItem, NEXT_TASK_DELAY_MS);
  return (
    <RowGroup>
      <ListRow
        leading={<ProgressRing percent={progress.percent} label="Checklist progress" />}
        title="Trip checklist"
        subtitle={describeProgress(progress)}
        onPress={() => navigation.navigate('Checklist')}
      />
      {nextItem && <NextBlockingTask key={nextItem.id} item={nextItem} />}
    </RowGroup>
  );
});

function describeProgress({ itemCount, doneCount, blockingCount }: ChecklistProgress): string {
  if (doneCount === itemCount) {
    return `All ${itemCount} done. You are ready.`;
  }
  return `${doneCount} of ${itemCount} done · ${blockingCount === 0 ? 'nothing' : blockingCount}\u00a0blocking`;
}

const NextBlockingTask = observer(function NextBlockingTask({ item }: { item: ChecklistItem }) {
  const { checklistStore, deviceStore } = useStores();
  const toggleItem = useToggleChecklistItem(item.id);
  const isDone = checklistStore.isDone(item.id);
  const due = item.dueDate === null ? null : describeDueDate(item.dueDate, deviceStore.today);
  return (
    <Touchable role="checkbox" aria-checked={isDone} onPress={toggleItem} style={styles.task}>
      <CheckMark isChecked={isDone} />
      <Column flex={1}>
        <Text variant="overline" color="textSecondary">
          Next blocking task
        </Text>
        <Text variant="rowTitle">{item.titleEn}</Text>
        {due && (
          <Text variant="caption" color={due.isOverdue ? 'danger' : 'textSecondary'}>
            {due.label}
          </Text>
        )}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  task: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
