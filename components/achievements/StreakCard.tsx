import { useTranslation } from 'react-i18next';

import { Card, Divider, Inline, Stack, Text } from '@/components/ui';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useToday } from '@/hooks/useToday';
import { selectActiveDays } from '@/store/achievements/selectors';

import { Flame } from './Emblems';
import { Pop } from './Pop';
import { StreakCalendar } from './StreakCalendar';
import { useStreak } from './useStreak';

export function StreakCard() {
  const { t } = useTranslation();
  const today = useToday();
  const activeDays = useFocusedSelector(selectActiveDays);
  const { current, longest } = useStreak();
  const unsafe = current > 0 ? 'atStake' : 'none';
  const outlook = activeDays.includes(today) ? 'safe' : unsafe;

  return (
    <Card large>
      <Inline gap="gap">
        <Pop>
          <Flame lit={current > 0} size={48} />
        </Pop>
        <Inline grow wrap justify="space-between">
          <Stack accessible>
            <Text variant="caption">{t('achievements.streak.current')}</Text>
            <Text variant="headline">{t('achievements.streak.days', { count: current })}</Text>
          </Stack>
          <Stack accessible align="flex-end">
            <Text variant="caption">{t('achievements.streak.longest')}</Text>
            <Text variant="headline" weight="regular" color="muted">
              {t('achievements.streak.days', { count: longest })}
            </Text>
          </Stack>
        </Inline>
      </Inline>
      <Text variant="small">{t(`achievements.streak.${outlook}`, { next: current + 1 })}</Text>
      <Divider />
      <StreakCalendar activeDays={activeDays} today={today} />
    </Card>
  );
}
