import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radius } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListGroup';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const TRAVEL = 20;

/** A setting that is on or off. The whole row is the control. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.on]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            transform: [{ translateX: value ? TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: 150,
          },
        ]}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={null}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row} trailing={toggle} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { backgroundColor: colors.accentFill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onBrand },
}));
