import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { useMessages } from '@/hooks/useMessages';

import { Field, type FieldProps } from './Field';

export interface Binding<Values extends FieldValues, Output, Value = string> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

/** A Field bound to a react-hook-form value. A rule's message is a key under `rules`. */
export function BoundField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & FieldProps) {
  const { ruleText } = useMessages();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ? ruleText(error.message) : props.error}
    />
  );
}
