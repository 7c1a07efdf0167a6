import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /**
   * What a screen reader says. It must contain the text in view, which is what voice control
   * listens for. Null where that text says it all, as in a row or card.
   */
  label: string | null;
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
      aria-label={label ?? undefined}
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
