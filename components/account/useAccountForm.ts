import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';

import { useRequest } from '@/hooks/useRequest';

/** A form that is checked against `schema`, then sent. */
export function useAccountForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  blank: DefaultValues<Values>,
  perform: (values: Values) => Promise<unknown>,
) {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: blank,
  });
  const { send, busy, error } = useRequest(perform);
  const submit = () => void handleSubmit(send)();

  /** Props for a field. The keyboard's return key moves to `next`, or else submits. */
  const bind = <Name extends Path<Values>>(name: Name, next?: Path<Values>) =>
    ({
      control,
      name,
      enterKeyHint: next ? 'next' : 'go',
      submitBehavior: next ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: next ? () => setFocus(next) : submit,
    }) as const;

  return { control, bind, submit, busy, error };
}
