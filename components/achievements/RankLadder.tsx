import { LEVEL_POINTS, LEVELS, type Level } from '@capazo/core/achievements';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow, Tag } from '@/components/ui';

import { RankDisc } from './Emblems';

function Standing({ level, yours }: { level: Level; yours: Level }) {
  const { t } = useTranslation();
  if (level === yours) return <Tag tone="accent" label={t('achievements.rank.yours')} />;
  if (level < yours) return <Icon name="check-circle" size={20} color="success" />;
  return <Icon name="lock-outline" size={20} color="muted" />;
}

export function RankLadder({ yours }: { yours: Level }) {
  const { t } = useTranslation();
  const threshold = (points: number) =>
    points > 0 ? t('achievements.rank.from', { points }) : t('achievements.rank.start');
  return (
    <ListGroup>
      {LEVELS.map((level) => (
        <ListRow
          key={level}
          leading={<RankDisc level={level} reached={level <= yours} size={48} />}
          title={t(`achievements.rank.names.level${level}`)}
          subtitle={threshold(LEVEL_POINTS[level])}
          trailing={<Standing level={level} yours={yours} />}
        />
      ))}
    </ListGroup>
  );
}
