import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { parsePhoneField } from '../../domain/phone/parsePhoneField';
import { Button } from '../Button';
import { Row } from '../Row';
import { TextField } from './TextField';

interface PhoneFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
}

/** Offers a choice when the text holds several numbers. */
export function PhoneField<Values extends FieldValues, Output>(props: PhoneFieldProps<Values, Output>) {
  const { field } = useController(props);
  const entries = parsePhoneField(field.value);
  return (
    <>
      <TextField {...props} label="Phone" inputMode="tel" />
      {entries.length > 1 && (
        <Row canWrap>
          {entries.map(({ phone, fieldText }, index) => (
            <Button
              key={index}
              label={`Use ${phone}`}
              tone="primary"
              isCompact
              onPress={() => field.onChange(fieldText)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
