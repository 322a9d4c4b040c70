import type { DatePickerProps } from '../../src/services/DatePicker';

export function BrowserDatePicker({ value, minimumDate, maximumDate, accentColor, onSelect }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date"
      required
      defaultValue={value}
      min={minimumDate ?? '2000-01-01'}
      max={maximumDate ?? '2099-12-31'}
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
      style={{ padding: 14, border: `1.5px solid ${accentColor}`, borderRadius: 16, font: '17px Inter-Medium' }}
    />
  );
}
