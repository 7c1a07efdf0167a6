import { LANGUAGE_TAGS } from '@capazo/core/money';
import DateTimePicker from '@react-native-community/datetimepicker';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { localDay, noonOf } from '@/locales/format';

import type { ClockInputProps } from './ClockInput.types';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const isWheel = Platform.OS === 'ios';

/** Android's dialog is rendered once: any later render would put it back to its first value. */
const Picker = isWheel ? DateTimePicker : memo(DateTimePicker, () => true);

/** A time is shown on a day when no clocks changed, so that every time exists. */
const atTime = (time: string) => new Date(`2020-01-15T${time}:00`);

/** A date or a time, by the platform's picker. Give it the full width: iOS opens a wheel under it. */
export function ClockInput({ mode, value, onChange, ...frame }: ClockInputProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { scheme } = useTheme();
  const styles = useFieldStyles();
  const today = useToday();
  const [open, setOpen] = useState(false);

  const isDate = mode === 'date';
  const start = value ?? (isDate ? today : '12:00');
  const shown = value ? (isDate ? format.day(value) : value) : t('common.choose');

  const toggle = () => {
    Keyboard.dismiss();
    // The wheel has no button to confirm, so what it shows is the value.
    if (isWheel && !value) onChange(start);
    setOpen(!open);
  };

  return (
    <FieldFrame {...frame}>
      <Touchable
        label={`${frame.label}: ${shown}`}
        onPress={toggle}
        style={[styles.box, open && styles.focused, !!frame.error && styles.invalid]}
      >
        <Icon name={isDate ? 'calendar-blank-outline' : 'clock-outline'} size={20} color="muted" />
        <Text weight="medium" color={value ? 'heading' : 'muted'}>
          {shown}
        </Text>
      </Touchable>
      {open && (
        <Picker
          mode={mode}
          display={isWheel ? 'spinner' : 'default'}
          is24Hour
          locale={LANGUAGE_TAGS[format.locale]}
          themeVariant={scheme}
          value={isDate ? noonOf(start) : atTime(start)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, picked) => {
            setOpen(isWheel);
            onChange(isDate ? localDay(picked) : format.time(picked.toISOString()));
          }}
        />
      )}
    </FieldFrame>
  );
}
