import type { ReactNode } from 'react';

import { layout, radius, space } from '@/constants/scales';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { themedStyles } from '@/hooks/useTheme';

import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** For a field whose purpose is plain, such as search. A screen reader still hears the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A field's label above it, and its error or hint beneath. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }) {
  const { label, hideLabel, hint, error, children } = props;
  return (
    <Stack gap="sm">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError error={error} /> : !!hint && <Text variant="caption">{hint}</Text>}
    </Stack>
  );
}

export function FieldError({ error }: { error: string }) {
  useAnnouncement(error);
  return (
    <Text variant="caption" color="danger" role="alert">
      {error}
    </Text>
  );
}

export const useFieldStyles = themedStyles(({ colors }) => ({
  box: {
    minHeight: layout.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
