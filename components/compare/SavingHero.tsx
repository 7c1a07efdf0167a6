import { cheapestStores, type Comparison } from '@capazo/core/compare';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Hero, Inline, Money, Stack, StoreMonogram, Text } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { brand } from '@/constants/theme';
import { useStoreLookup } from '@/hooks/useStoreLookup';

/** The store that is cheapest for the most products, where one is ahead of the rest. */
function Leader({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation();
  const lookUp = useStoreLookup();
  const [leader, second] = cheapestStores(comparison);
  const compared = comparison.regulars.filter((regular) => regular.verdict).length;
  if (!leader || leader.wins === second?.wins || compared === 1) return null;

  const { store, name } = lookUp(leader.storeId);
  return (
    <Inline gap="gap" style={styles.leader}>
      <StoreMonogram store={store} size={32} />
      <Stack grow>
        <Text variant="small" weight="medium" color="onBrand">
          {t('compare.hero.leader', { store: name, wins: leader.wins, compared })}
        </Text>
      </Stack>
    </Inline>
  );
}

export function SavingHero({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation();
  const { saving, currency } = comparison;
  return (
    <Hero>
      <Stack gap="xxs">
        <Text variant="label" color="onBrand">
          {t('compare.hero.label')}
        </Text>
        <Inline align="baseline" wrap style={styles.figure}>
          <Money
            testID="compare-saving"
            variant="display"
            color="onBrand"
            amount={saving}
            currency={currency}
          />
          <Text weight="medium" color="onBrand">
            {t('compare.hero.aMonth')}
          </Text>
        </Inline>
        <Text variant="small" color="onBrand">
          {t(saving > 0 ? 'compare.hero.how' : 'compare.hero.nothing')}
        </Text>
      </Stack>
      <Leader comparison={comparison} />
    </Hero>
  );
}

const styles = StyleSheet.create({
  figure: { rowGap: 0 },
  leader: {
    marginTop: space.xs,
    padding: space.sm,
    borderRadius: radius.lg,
    backgroundColor: brand.shade,
  },
});
