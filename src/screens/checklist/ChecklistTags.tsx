import Calendar from 'lucide-react-native/icons/calendar';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import type { ChecklistItem } from '../../domain/checklist/checklist';
import { describeDueDate } from '../../domain/checklist/describeDueDate';
import { useStores } from '../../hooks/useStores';

/** The due date and blocking flag of an item that is not done. */
export const ChecklistTags = observer(function ChecklistTags({ item }: { item: ChecklistItem }) {
  const { today } = useStores().deviceStore;
  const due = item.dueDate === null ? null : describeDueDate(item.dueDate, today);
  return (
    (due !== null || item.isBlocking) && (
      <Row gap="xs" canWrap>
        {due && (
          <Tag
            icon={due.isOverdue ? ClockAlert : Calendar}
            label={due.label}
            tone={due.isOverdue ? 'danger' : 'neutral'}
          />
        )}
        {item.isBlocking && <Tag icon={Lock} label="Blocking" tone="warning" />}
      </Row>
    )
  );
});
