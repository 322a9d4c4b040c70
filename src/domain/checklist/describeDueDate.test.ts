import { describeDueDate } from './describeDueDate';

it.each([
  ['2027-01-11', { label: 'Due Tue 12 Jan', isOverdue: false }],
  ['2027-01-12', { label: 'Due today', isOverdue: false }],
  ['2027-01-13', { label: '1 day overdue', isOverdue: true }],
])('is overdue from the day after the due date: %s', (today, expected) => {
  expect(describeDueDate('2027-01-12', today)).toEqual(expected);
});
