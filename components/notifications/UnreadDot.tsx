import { View, type ViewProps } from 'react-native';

import { radius } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';

export function UnreadDot({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().dot, style]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  dot: {
    pointerEvents: 'none',
    width: 13,
    height: 13,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accentFill,
  },
}));
