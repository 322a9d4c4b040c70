import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { formatDate, type CalendarDate } from '../../domain/calendar/calendarDate';
import { useServices } from '../../hooks/useServices';
import type { DatePickerProps } from '../../services/DatePicker';
import { useColors } from '../../theme/useColors';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps, Pick<DatePickerProps, 'minimumDate' | 'maximumDate'> {
  value: CalendarDate | null;
  /** The date that the picker opens on while `value` is null. */
  initialDate: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField({ value, initialDate, minimumDate, maximumDate, onChange, ...fieldProps }: DateFieldProps) {
  return (
    <PickerField
      {...fieldProps}
      icon={Calendar}
      valueText={value === null ? undefined : formatDate(value, 'full')}
      placeholder="Choose a date"
      renderPicker={closePicker => (
        <DateSheet
          title={fieldProps.label}
          value={value ?? initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}

function DateSheet({ title, ...pickerProps }: { title: string } & Omit<DatePickerProps, 'accentColor'>) {
  const { DatePicker, buildSettings } = useServices();
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState(pickerProps.value);

  function confirmDate() {
    pickerProps.onSelect(selectedDate);
    pickerProps.onClose();
  }

  // Android's picker is a dialog with its own buttons.
  if (buildSettings.platform === 'android') {
    return <DatePicker {...pickerProps} accentColor={colors.primary} />;
  }
  return (
    <Sheet title={title} onClose={pickerProps.onClose}>
      <DatePicker {...pickerProps} value={selectedDate} onSelect={setSelectedDate} accentColor={colors.primary} />
      <Button label={`Choose ${formatDate(selectedDate, 'weekday')}`} onPress={confirmDate} />
    </Sheet>
  );
}
