import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A category's or store's own colour, in place of a theme colour. */
  swatch?: string;
}

/** Always decoration: whatever holds an icon carries the label. */
export function Icon({ name, size = 22, color = 'heading', swatch }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={swatch ?? colors[color]} />
  );
}
