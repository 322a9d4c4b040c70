import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../../services/DatePicker';
import { clock } from '../clock';
import { getPickerDates, readPickerDate } from './pickerDates';

/** Uses the imperative API, because the library's component resets the open dialog whenever a handler changes. */
export function DialogDatePicker(props: DatePickerProps) {
  const getInitialDates = useEffectEvent((utcOffsetMinutes: number) => getPickerDates(props, utcOffsetMinutes));
  const onSelect = useEffectEvent(props.onSelect);
  const onClose = useEffectEvent(props.onClose);

  useEffect(() => {
    const utcOffsetMinutes = clock.getUtcOffsetMinutes();
    DateTimePickerAndroid.open({
      ...getInitialDates(utcOffsetMinutes),
      mode: 'date',
      onValueChange(_event, pickerDate) {
        onSelect(readPickerDate(pickerDate, utcOffsetMinutes));
        onClose();
      },
      onDismiss: () => onClose(),
      onError: () => onClose(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
