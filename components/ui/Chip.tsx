import { layout, radius, space } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = { plain: 'heading', selected: 'inverse', missing: 'warning' } as const;

interface ChipProps {
  text: string;
  /** For a screen reader, where the text alone does not say what the chip does. */
  label?: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** `missing` is dashed: a value that the user has yet to give. */
  state?: keyof typeof INKS;
}

export function Chip({ text, label, onPress, icon, trailingIcon, state = 'plain' }: ChipProps) {
  const styles = useStyles();
  const ink = INKS[state];
  return (
    <Touchable label={label ?? text} onPress={onPress} style={styles.target}>
      <Inline gap="xs" style={[styles.chip, styles[state]]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="small" weight="medium" color={ink} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
      </Inline>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    minHeight: layout.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minHeight: 38,
    paddingHorizontal: space.gap,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
  text: { flexShrink: 1, paddingHorizontal: space.xxs },
  plain: { backgroundColor: colors.card, borderColor: colors.border },
  selected: { backgroundColor: colors.heading, borderColor: colors.heading },
  missing: {
    backgroundColor: colors.warningTint,
    borderColor: colors.warning,
    borderStyle: 'dashed',
  },
}));
