import { layout, radius } from '@/constants/scales';
import type { ColorName } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconName;
  color?: ColorName;
  /** Without its circle, for use inside a card or a field. */
  plain?: boolean;
}

export function IconButton({ icon, color, plain, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.target, !plain && styles.circle, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    width: layout.target,
    height: layout.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
