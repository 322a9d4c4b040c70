import { countDaysBetween, formatDate, type CalendarDate } from '../calendar/calendarDate';
import { formatCount } from '../text/formatCount';

export function describeDueDate(dueDate: CalendarDate, today: CalendarDate): { label: string; isOverdue: boolean } {
  const overdueDayCount = countDaysBetween(dueDate, today);
  if (overdueDayCount > 0) {
    return { label: `${formatCount(overdueDayCount, 'day')} overdue`, isOverdue: true };
  }
  return { label: overdueDayCount === 0 ? 'Due today' : `Due ${formatDate(dueDate, 'weekday')}`, isOverdue: false };
}
