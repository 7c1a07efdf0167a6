import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout, radius, space } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import type { Choice } from './Segments';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> extends Choice<Value> {
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of many. Inside an open sheet, show this in place of its content. */
export function OptionList<Value extends string | undefined>({
  title,
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={title} style={styles.list}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value ?? ''}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            {option.leading}
            <Text color="heading" weight={chosen ? 'bold' : 'medium'} style={styles.label}>
              {option.label}
            </Text>
            {chosen && <Icon name="check" color="accent" />}
          </Touchable>
        );
      })}
    </View>
  );
}

/** An OptionList in a sheet that closes on choosing. */
export function OptionSheet<Value extends string | undefined>({
  onChange,
  onClose,
  ...list
}: OptionListProps<Value> & { onClose: () => void }) {
  const choose = (value: Value) => {
    onClose();
    onChange(value);
  };
  return (
    <Sheet title={list.title} onClose={onClose}>
      <OptionList {...list} onChange={choose} />
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { marginHorizontal: -space.gap },
  option: {
    minHeight: layout.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  chosen: { backgroundColor: colors.accentTint },
  label: { flex: 1 },
}));
