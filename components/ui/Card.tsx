import { View, type ViewProps } from 'react-native';

import { radius, space } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';

import { Touchable, type TouchableProps } from './Touchable';

interface Roomy {
  /** The rounder card of charts and tiles. */
  large?: boolean;
}

export function Card({ large, style, ...props }: ViewProps & Roomy) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, large && styles.large, style]} />;
}

export function TouchableCard({ large, style, ...props }: TouchableProps & Roomy) {
  const styles = useStyles();
  return <Touchable {...props} style={[styles.card, large && styles.large, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    padding: space.md,
    gap: space.gap,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  large: { borderRadius: radius.xl },
  divider: { height: 1, backgroundColor: colors.border },
}));
