import { addDays } from '../calendar/calendarDate';
import type { Trip } from '../trip/trip';
import type { ChecklistItem, ChecklistTemplateItem } from './checklist';

export function generateChecklist(template: readonly ChecklistTemplateItem[], trip: Trip): ChecklistItem[] {
  const { type, arrivalDate } = trip;
  return template
    .filter(item => item.tripTypes.includes(type))
    .map(item => ({ ...item, dueDate: arrivalDate === null ? null : addDays(arrivalDate, -item.dueOffsetDays) }));
}
