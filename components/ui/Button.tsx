import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { layout, radius, space } from '@/constants/scales';
import type { ColorName } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onBrand',
  secondary: 'heading',
  tinted: 'accent',
  danger: 'onBrand',
  ghost: 'accent',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ variant = 'primary', icon, busy, compact, style, ...props }: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = INKS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      onPress={() => !busy && props.onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} color={ink} size={compact ? 18 : 22} />}
      <Text variant={compact ? 'small' : 'body'} weight="bold" color={ink} style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  button: {
    minHeight: layout.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: layout.target, paddingHorizontal: space.gap, borderRadius: radius.md },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accentFill, boxShadow: shadows.button },
  secondary: { backgroundColor: colors.fill },
  tinted: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.dangerFill },
  ghost: {},
}));
