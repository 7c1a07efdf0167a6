import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** What a screen reader says. Every control needs one. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role and a label, and gives way under the finger. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps) {
  const [pressed, setPressed] = useState(false);
  const still = useReducedMotion();
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      {...props}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[
        style,
        {
          transform: [{ scale: pressed && !still ? 0.97 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: 120,
        },
        pressed && { opacity: 0.85 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
