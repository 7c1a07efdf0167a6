import { badgeTitle, POINTS } from '@capazo/core/achievements';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Inline, Stack, Tag, Text } from '@/components/ui';
import { layout, radius, space } from '@/constants/scales';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';
import type { Milestone } from '@/store/achievements/award';

import { Confetti } from './Confetti';
import { Medal, RankDisc } from './Emblems';
import { Pop } from './Pop';

export const CELEBRATION_MS = 2500;
const EMBLEM_SIZE = 52;

const away = { opacity: 0, transform: [{ translateY: -space.lg }] };
const here = { opacity: 1, transform: [{ translateY: 0 }] };
const visit = {
  animationName: css.keyframes({ from: away, '8%': here, '92%': here, to: away }),
  animationDuration: CELEBRATION_MS,
  animationFillMode: 'both',
} as const;

/** A card that drops over the screen's header and leaves by itself. Every tap goes through it. */
export function Celebration({ milestone }: { milestone: Milestone }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const still = useReducedMotion();
  const isBadge = 'badge' in milestone;
  const kind = t(`achievements.celebration.${isBadge ? 'badge' : 'rank'}`);
  const name = isBadge
    ? badgeTitle(milestone.badge, locale)
    : t(`achievements.rank.names.level${milestone.level}`);

  useAnnouncement(`${kind}: ${name}`);
  useEffect(() => haptics.success(), [name]);

  return (
    <View style={[styles.place, { top: top + space.xs }]}>
      <Animated.View key={name} style={!still && visit}>
        <Inline role="status" gap="gap" style={styles.card}>
          <View>
            <Confetti />
            <Pop>
              {isBadge ? (
                <Medal earned badge={milestone.badge} size={EMBLEM_SIZE} />
              ) : (
                <RankDisc reached level={milestone.level} size={EMBLEM_SIZE} />
              )}
            </Pop>
          </View>
          <Stack grow>
            <Text variant="label" color="accent">
              {kind}
            </Text>
            <Text variant="strong">{name}</Text>
          </Stack>
          {isBadge && <Tag tone="success" label={`+${POINTS.badges}`} />}
        </Inline>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  place: {
    pointerEvents: 'none',
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.column,
    paddingHorizontal: space.sm,
  },
  card: {
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
    boxShadow: shadows.floating,
  },
}));
