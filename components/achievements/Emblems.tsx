import type { Badge, Level } from '@capazo/core/achievements';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Stack } from '@/components/ui';
import { LOCKED_PAINTS, MEDAL_PAINTS } from '@/constants/medals';
import { radius } from '@/constants/scales';
import { useTheme } from '@/hooks/useTheme';

import { basketSvg } from './art/baskets';
import { medalSvg } from './art/medals';
import { flame } from './art/strokes';

function Drawing({ svg, size }: { svg: string; size: number }) {
  return (
    <View aria-hidden>
      <SvgXml xml={svg} width={size} height={size} />
    </View>
  );
}

function usePaints(inColour: boolean) {
  const { scheme } = useTheme();
  return inColour ? MEDAL_PAINTS : LOCKED_PAINTS[scheme];
}

export function Medal({ badge, earned, size }: { badge: Badge; earned: boolean; size: number }) {
  return <Drawing svg={medalSvg(badge, usePaints(earned))} size={size} />;
}

export function Flame({ lit, size }: { lit: boolean; size: number }) {
  return (
    <Drawing svg={`<svg viewBox="-31 -31 62 62">${flame(usePaints(lit))}</svg>`} size={size} />
  );
}

const BASKET_SHARE = 0.7;

/** Sized to fit a circle that is `across` wide. */
export function RankBasket({ level, across }: { level: Level; across: number }) {
  return <Drawing svg={basketSvg(level)} size={across * BASKET_SHARE} />;
}

/** A rank's basket on a ground of its own, for use outside the hero card. */
export function RankDisc({
  level,
  reached,
  size,
}: {
  level: Level;
  reached: boolean;
  size: number;
}) {
  const { colors } = useTheme();
  const ground = { width: size, height: size, borderRadius: radius.pill };
  const look = reached
    ? { backgroundColor: colors.accentFill }
    : { backgroundColor: colors.outline, opacity: 0.55 };
  return (
    <Stack align="center" justify="center" style={[ground, look]}>
      <RankBasket level={level} across={size} />
    </Stack>
  );
}
