import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Chip } from '../Chip';
import type { IconComponent } from '../Icon';
import { Row } from '../Row';
import { Field } from './Field';

interface ChoiceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  options: readonly { value: string | null; label: string; icon?: IconComponent }[];
}

/** Picks one of a few options. */
export function ChoiceField<Values extends FieldValues, Output>(props: ChoiceFieldProps<Values, Output>) {
  const { control, name, options, ...fieldProps } = props;
  const { field } = useController({ control, name });
  return (
    <Field {...fieldProps}>
      <Row canWrap>
        {options.map(({ value, label, icon }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            icon={icon}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
