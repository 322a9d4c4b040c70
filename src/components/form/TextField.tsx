import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

interface TextFieldProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
}

/** Limit the length in the form's schema: `maxLength` would cut pasted text with no message. */
export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const { control, name, label, hint, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
