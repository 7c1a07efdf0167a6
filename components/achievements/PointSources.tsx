import { POINTS } from '@capazo/core/achievements';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Text } from '@/components/ui';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectTally } from '@/store/achievements/selectors';

const SOURCES = [
  { source: 'receipts', icon: 'receipt-text-outline', tone: 'info' },
  { source: 'days', icon: 'fire', tone: 'accent' },
  { source: 'badges', icon: 'medal-outline', tone: 'warning' },
] as const;

/** How the points add up, which is also how to earn more. */
export function PointSources() {
  const { t } = useTranslation();
  const tally = useFocusedSelector(selectTally);
  return (
    <ListGroup>
      {SOURCES.map(({ source, ...look }) => (
        <ListRow
          key={source}
          {...look}
          title={t(`achievements.sources.${source}`)}
          subtitle={t('achievements.sources.sum', {
            times: tally[source],
            points: POINTS[source],
          })}
          trailing={
            <Text figures variant="strong">
              {t('achievements.sources.total', { points: tally[source] * POINTS[source] })}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}
