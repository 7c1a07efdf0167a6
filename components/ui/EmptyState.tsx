import type { ReactNode } from 'react';

import { radius, space } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';

import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  /** An Illustration, or an IconBox of size 64. */
  art: ReactNode;
  title: string;
  /** What to do next. */
  hint: string;
  /** Without the dashed box, where the state fills the screen. */
  plain?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ art, title, hint, plain, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack gap="md" align="center" style={plain ? styles.plain : styles.box}>
      {art}
      <Stack gap="xs" style={styles.words}>
        <Text variant={plain ? 'subtitle' : 'heading'} role="heading" align="center">
          {title}
        </Text>
        <Text variant={plain ? 'body' : 'small'} align="center">
          {hint}
        </Text>
      </Stack>
      {children && (
        <Stack gap="gap" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    padding: space.lg,
    borderRadius: radius.xl,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  plain: { paddingVertical: space.lg },
  words: { maxWidth: 340 },
  actions: { alignSelf: 'stretch', paddingTop: space.xs },
}));
