import { badgeTitle, POINTS, type Badge } from '@capazo/core/achievements';
import { useTranslation } from 'react-i18next';

import { Inline, Sheet, Stack, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { BadgeProgress } from './BadgeProgress';
import { Confetti } from './Confetti';
import { Medal } from './Emblems';
import { Pop } from './Pop';
import { useBadgeState } from './useBadgeState';

export function BadgeSheet({ badge, onClose }: { badge: Badge; onClose: () => void }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { earnedOn, done } = useBadgeState(badge);
  return (
    <Sheet title={badgeTitle(badge, locale)} onClose={onClose}>
      <Stack gap="md" align="center">
        <Stack>
          {!!earnedOn && <Confetti scale={2} />}
          <Pop>
            <Medal badge={badge} earned={!!earnedOn} size={176} />
          </Pop>
        </Stack>
        <Text align="center">{t(`achievements.badges.how.${badge.key}`)}</Text>
        {!earnedOn && <BadgeProgress done={done} goal={badge.goal} />}
        <Inline wrap justify="center">
          {!!earnedOn && (
            <Tag
              tone="success"
              icon="check"
              label={t('achievements.badges.earnedOn', { day: earnedOn })}
            />
          )}
          <Tag
            tone="accent"
            icon="star-four-points"
            label={t('achievements.badges.worth', { points: POINTS.badges })}
          />
        </Inline>
      </Stack>
    </Sheet>
  );
}
