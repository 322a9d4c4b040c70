import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import type { DatePickerProps } from '../../../services/DatePicker';
import { clock } from '../clock';
import { getPickerDates, readPickerDate } from './pickerDates';

export function InlineDatePicker(props: DatePickerProps) {
  const utcOffsetMinutes = clock.getUtcOffsetMinutes();
  return (
    <DateTimePicker
      {...getPickerDates(props, utcOffsetMinutes)}
      mode="date"
      display="inline"
      style={styles.picker}
      accentColor={props.accentColor}
      onValueChange={(_event, pickerDate) => props.onSelect(readPickerDate(pickerDate, utcOffsetMinutes))}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
