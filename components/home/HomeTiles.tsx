import type { PeriodSummary } from '@capazo/core/analytics';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStreak } from '@/components/achievements/useStreak';
import { Inline, Tile } from '@/components/ui';
import { space } from '@/constants/scales';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useFormat } from '@/hooks/useFormat';
import { selectAllowance } from '@/store';

interface HomeTilesProps {
  summary: PeriodSummary;
  onOpenOther: () => void;
}

export function HomeTiles({ summary, onOpenOther }: HomeTilesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const streak = useStreak();
  const { scansLeft } = useFocusedSelector(selectAllowance);
  return (
    <Inline gap="sm" align="stretch" wrap>
      <Tile
        icon="silverware-fork-knife"
        tone="info"
        label={t('common.otherSpending')}
        value={format.money(summary.otherTotal, summary.currency)}
        onPress={onOpenOther}
        style={styles.other}
      />
      <Tile
        icon="fire"
        tone="accent"
        label={t('home.streak')}
        value={String(streak.current)}
        onPress={() => navigation.navigate('Achievements')}
        style={styles.streak}
      />
      <Tile
        icon="line-scan"
        tone={scansLeft > 0 ? 'success' : 'warning'}
        label={t('home.scansLeft')}
        value={String(scansLeft)}
        style={styles.scans}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  // An amount cannot wrap, so its tile takes what it needs. The others share the rest.
  other: { flexBasis: 'auto', flexGrow: 1, padding: space.gap },
  streak: { flexBasis: 72, flexGrow: 4, padding: space.gap },
  scans: { flexBasis: 84, flexGrow: 6, padding: space.gap },
});
