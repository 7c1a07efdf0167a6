import { View } from 'react-native';

import { layout, radius, space } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface SegmentsProps<Value> {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The choices share one row, where larger type would break them in mid-word. */
const LARGEST_TYPE = 1.3;

/** A choice of two to four, all in view. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant="small"
                weight="bold"
                align="center"
                maxFontSizeMultiplier={LARGEST_TYPE}
                color={chosen ? 'heading' : 'muted'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: radius.xl, backgroundColor: colors.fill },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: layout.target,
    padding: space.xs,
    borderRadius: radius.xl,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.xl,
  },
  chosen: { backgroundColor: colors.raised, boxShadow: shadows.card },
}));
