import { Text as NativeText, StyleSheet, type TextProps as NativeProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import {
  figureFonts,
  textFonts,
  textVariants,
  type TextVariant,
  type Weight,
} from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export interface TextProps extends NativeProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width. */
  figures?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'body',
  small: 'body',
  caption: 'muted',
  section: 'muted',
  label: 'muted',
};

/** Large system type doubles body text; what is large already grows less. */
const LARGE_FONT = 24;

const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(textVariants).map(([variant, { weight, ...style }]) => [variant, style]),
  ),
);

export function Text({ variant = 'body', color, weight, align, figures, ...props }: TextProps) {
  const { colors } = useTheme();
  const preset = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={preset.fontSize >= LARGE_FONT ? 1.3 : 2}
      {...props}
      style={[
        styles[variant],
        {
          color: colors[color ?? DEFAULT_COLORS[variant] ?? 'heading'],
          fontFamily: (figures ? figureFonts : textFonts)[weight ?? preset.weight],
          fontVariant: figures ? ['tabular-nums'] : undefined,
          textAlign: align,
        },
        props.style,
      ]}
    />
  );
}
