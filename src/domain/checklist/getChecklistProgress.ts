import type { ChecklistItem } from './checklist';

export interface ChecklistProgress {
  itemCount: number;
  doneCount: number;
  /** Blocking items that are not done. */
  blockingCount: number;
  percent: number;
  nextBlockingItem: ChecklistItem | null;
}

export function getChecklistProgress(
  items: readonly ChecklistItem[],
  isDone: (itemId: string) => boolean,
): ChecklistProgress {
  const doneCount = items.filter(item => isDone(item.id)).length;
  const blockingItems = items.filter(item => item.isBlocking && !isDone(item.id)).sort(compareUrgency);
  return {
    itemCount: items.length,
    doneCount,
    blockingCount: blockingItems.length,
    percent: items.length === 0 ? 0 : Math.round((100 * doneCount) / items.length),
    nextBlockingItem: blockingItems[0] ?? null,
  };
}

function compareUrgency(first: ChecklistItem, second: ChecklistItem): number {
  const dueDifference = first.dueDate === null ? 0 : second.dueOffsetDays - first.dueOffsetDays;
  return dueDifference || first.order - second.order;
}
