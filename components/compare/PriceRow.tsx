import type { StorePrice } from '@capazo/core/compare';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Inline, Stack, StoreMonogram, Text } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';
import { useStoreLookup } from '@/hooks/useStoreLookup';
import { useTheme } from '@/hooks/useTheme';

import { usePriceWords } from './usePriceWords';

const NOTE_COLORS = { cheapest: 'success', sizeNeeded: 'warning', notCompared: 'muted' } as const;

export type PriceNote = keyof typeof NOTE_COLORS;

interface PriceRowProps {
  price: StorePrice;
  note?: PriceNote;
  /** Without the pack, so that most rows take one line. */
  brief?: boolean;
}

/** A store's latest price and its date, with the pack that it was worked out from. */
export function PriceRow({ price, note, brief }: PriceRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const words = usePriceWords(price.receipt.currency);
  const { store, name } = useStoreLookup()(price.storeId);
  const { line, size, basis, offerPrice } = price;
  const isBest = note === 'cheapest';
  const pack = !brief && line.unit === 'each' && size;

  return (
    <Inline
      testID={isBest ? 'cheapest-price' : 'store-price'}
      style={[styles.row, brief && styles.brief, isBest && { backgroundColor: colors.successTint }]}
    >
      <StoreMonogram store={store} size={26} />
      <Stack grow>
        <Inline wrap align="baseline" style={styles.title}>
          <Text
            variant="small"
            weight={isBest ? 'bold' : 'medium'}
            color="heading"
            style={styles.name}
          >
            {name}
          </Text>
          <Text variant="caption">
            {format.day(price.day, note === 'notCompared' ? 'medium' : 'short')}
          </Text>
        </Inline>
        {pack && (
          <Text variant="caption">
            {t('compare.pack', { price: words.printed(line), size: words.size(pack) })}
          </Text>
        )}
      </Stack>
      <Stack align="flex-end" style={styles.figures}>
        <Text variant="strong" figures color={isBest ? 'success' : 'heading'}>
          {words.price(price.price, basis)}
        </Text>
        {offerPrice !== null && (
          <Text variant="caption" color="accent" align="right">
            {t('compare.offer', { price: words.price(offerPrice, basis) })}
          </Text>
        )}
        {note && (
          <Text variant="caption" weight="bold" color={NOTE_COLORS[note]} align="right">
            {t(`compare.notes.${note}`)}
          </Text>
        )}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.sm, marginHorizontal: -space.xs, borderRadius: radius.md },
  brief: { paddingVertical: space.xs },
  title: { rowGap: 0 },
  name: { flexShrink: 1 },
  figures: { maxWidth: '55%' },
});
