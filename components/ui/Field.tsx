import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { space } from '@/constants/scales';
import { figureFonts, textFonts, textVariants } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface FieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  trailing?: ReactNode;
  /** Sets the value large, as a form's main figure. */
  amount?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  amount,
  ...input
}: FieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const frame = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  // An iPhone's number pad has no return key. The button put above it would be in English.
  const hasDoneButton = input.inputMode === 'decimal' && input.enterKeyHint === 'done';

  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={[frame.box, focused && frame.focused, !!error && frame.invalid]}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          inputAccessoryViewButtonLabel={hasDoneButton ? t('common.done') : undefined}
          {...input}
          secureTextEntry={input.secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, amount && styles.amount, { color: colors.heading }]}
        />
        {trailing}
        {input.secureTextEntry && (
          <IconButton
            plain
            color="muted"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hideTyping' : 'common.showTyping')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.gap,
    paddingHorizontal: 0,
    fontFamily: textFonts.medium,
    fontSize: textVariants.body.fontSize,
    // The box around it shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  amount: {
    paddingVertical: space.sm,
    fontFamily: figureFonts.bold,
    fontSize: textVariants.subtitle.fontSize,
  },
});
