import { observer } from 'mobx-react-lite';
import { ProgressRing } from '../../components/ProgressRing';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ChecklistProgress } from '../../domain/checklist/getChecklistProgress';
import { useStores } from '../../hooks/useStores';

export type ChecklistFilter = 'all' | 'blocking' | 'pending';

interface ChecklistHeaderProps {
  filter: ChecklistFilter;
  onChangeFilter: (filter: ChecklistFilter) => void;
}

export const ChecklistHeader = observer(function ChecklistHeader({ filter, onChangeFilter }: ChecklistHeaderProps) {
  const { progress } = useStores().checklistStore;
  return (
    <>
      <ScreenTitle
        title="Checklist"
        subtitle={describeBlockingItems(progress)}
        accessory={<ProgressRing percent={progress.percent} label="Checklist progress" />}
      />
      <SegmentedControl
        value={filter}
        onChange={onChangeFilter}
        options={[
          { value: 'all', label: `All ${progress.itemCount}` },
          { value: 'blocking', label: `Blocking ${progress.blockingCount}` },
          { value: 'pending', label: `To do ${progress.itemCount - progress.doneCount}` },
        ]}
      />
    </>
  );
});

function describeBlockingItems({ blockingCount, doneCount, itemCount }: ChecklistProgress): string {
  if (blockingCount === 0) {
    return doneCount === itemCount ? 'All done. Have a good trip.' : 'Nothing blocks your trip';
  }
  return blockingCount === 1 ? '1 thing still blocks your trip' : `${blockingCount} things still block your trip`;
}
