import { View } from 'react-native';

import { layout, space } from '@/constants/scales';
import { textFonts, textVariants } from '@/constants/typography';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';

import type { ClockInputProps } from './ClockInput.types';
import { FieldFrame, useFieldStyles } from './FieldFrame';

export function ClockInput({ mode, value, onChange, ...frame }: ClockInputProps) {
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  const format = useFormat();
  // The browser orders day and month by its own language, which may not be the app's.
  const spelledOut = mode === 'date' && value ? format.day(value) : undefined;
  return (
    <FieldFrame hint={spelledOut} {...frame}>
      <View style={[styles.box, !!frame.error && styles.invalid]}>
        <input
          type={mode}
          aria-label={frame.label}
          value={value ?? ''}
          max={mode === 'date' ? '9999-12-31' : undefined}
          onChange={(event) => onChange(event.target.value || null)}
          style={{
            flex: 1,
            minWidth: 0,
            height: layout.target,
            padding: `0 ${space.sm}px 0 0`,
            border: 0,
            outline: 0,
            background: 'none',
            color: colors.heading,
            colorScheme: scheme,
            fontFamily: textFonts.medium,
            fontSize: textVariants.body.fontSize,
          }}
        />
      </View>
    </FieldFrame>
  );
}
