import { Button, Notice, Stack, type ButtonProps } from '@/components/ui';
import { space } from '@/constants/scales';
import { useMessages } from '@/hooks/useMessages';

interface SubmitProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  form: { submit: () => void; busy: boolean; error: unknown };
}

/** A form's button, with the reason above it when the last try failed. */
export function Submit({ form, ...button }: SubmitProps) {
  const { errorText } = useMessages();
  return (
    <Stack gap="md" style={{ marginTop: space.xs }}>
      {!!form.error && <Notice tone="danger" message={errorText(form.error)} />}
      <Button {...button} busy={form.busy} onPress={form.submit} />
    </Stack>
  );
}
