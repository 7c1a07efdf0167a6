import type { CategoryKey } from '@capazo/core/categories';
import type { Store } from '@capazo/core/entities';
import type { ReactNode } from 'react';

import { CATEGORY_SWATCHES, storeColor, tintOf } from '@/constants/swatches';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

const USUAL_SIZE = 40;
const ICON_SHARE = 0.55;

function Box({ size, ground, children }: { size: number; ground: string; children: ReactNode }) {
  const shape = { width: size, height: size, borderRadius: size * 0.35, backgroundColor: ground };
  return (
    <Stack aria-hidden align="center" justify="center" style={shape}>
      {children}
    </Stack>
  );
}

interface IconBoxProps {
  icon: IconName;
  /** Grey where none is given. */
  tone?: Tone;
  size?: number;
}

export function IconBox({ icon, tone, size = USUAL_SIZE }: IconBoxProps) {
  const { colors } = useTheme();
  return (
    <Box size={size} ground={tone ? colors[`${tone}Tint`] : colors.fill}>
      <Icon name={icon} color={tone ?? 'body'} size={size * ICON_SHARE} />
    </Box>
  );
}

export function CategoryIcon({
  category,
  size = USUAL_SIZE,
}: {
  category: CategoryKey;
  size?: number;
}) {
  const { color, icon } = CATEGORY_SWATCHES[category];
  return (
    <Box size={size} ground={tintOf(color)}>
      <Icon name={icon} swatch={color} size={size * ICON_SHARE} />
    </Box>
  );
}

interface StoreMonogramProps {
  store: Pick<Store, 'name' | 'chainKey'> | undefined;
  size?: number;
}

export function StoreMonogram({ store, size = USUAL_SIZE }: StoreMonogramProps) {
  const initial = store?.name.match(/[\p{L}\p{N}]/u)?.[0];
  if (!initial) return <IconBox icon="receipt-text-outline" size={size} />;
  const letter = { fontSize: size * 0.46, lineHeight: size * 0.6 };
  return (
    <Box size={size} ground={storeColor(store)}>
      <Text weight="bold" color="onBrand" allowFontScaling={false} style={letter}>
        {initial.toUpperCase()}
      </Text>
    </Box>
  );
}
