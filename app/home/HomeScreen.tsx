import { periodAround } from '@capazo/core/analytics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeaderRewards } from '@/components/achievements/HeaderRewards';
import { OtherCurrencyNote } from '@/components/analytics/OtherCurrencyNote';
import { usePeriodSummary } from '@/components/analytics/usePeriodSummary';
import { HomeReceipts } from '@/components/home/HomeReceipts';
import { HomeTiles } from '@/components/home/HomeTiles';
import { MonthHero } from '@/components/home/MonthHero';
import { useGreeting } from '@/components/home/useGreeting';
import { Button, IconButton, Rise, Screen } from '@/components/ui';
import { radius } from '@/constants/scales';
import { useToday } from '@/hooks/useToday';

import type { TabScreen } from '../navigation/routes';

export function HomeScreen({ navigation }: TabScreen<'Home'>) {
  const { t } = useTranslation();
  const greeting = useGreeting();
  const month = periodAround('month', useToday());
  const summary = usePeriodSummary(month);
  const { groceries, others, leftOut, currency } = summary;

  const actions = (
    <>
      <HeaderRewards />
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen {...greeting} actions={actions}>
      <Rise>
        <MonthHero summary={summary} />
      </Rise>
      <Rise order={1}>
        <HomeTiles
          summary={summary}
          onOpenOther={() =>
            navigation.navigate('History', { kind: 'other', from: month.from, to: month.to })
          }
        />
      </Rise>
      <Rise order={2}>
        <Button
          icon="camera-outline"
          label={t('common.scanReceipt')}
          onPress={() => navigation.navigate('Scan')}
          style={styles.scan}
        />
      </Rise>
      <OtherCurrencyNote
        leftOut={leftOut}
        currency={currency}
        offerSwitch={groceries.length + others.length === 0}
      />
      <HomeReceipts onSeeAll={() => navigation.navigate('History', {})} />
    </Screen>
  );
}

const styles = StyleSheet.create({ scan: { minHeight: 60, borderRadius: radius.xl } });
