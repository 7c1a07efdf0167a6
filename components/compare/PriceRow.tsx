import type { StorePrice } from '@capazo/core/compare';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Inline, Stack, StoreMonogram, Text } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';
import { useStoreLookup } from '@/hooks/useStoreLookup';
import { useTheme } from '@/hooks/useTheme';

import { usePriceWords } from './usePriceWords';

const MONOGRAM = 26;
const NOTE_COLORS = { cheapest: 'success', sizeNeeded: 'warning', notCompared: 'muted' } as const;

export type PriceNote = keyof typeof NOTE_COLORS;

interface PriceRowProps {
  price: StorePrice;
  note?: PriceNote;
  /** Without the pack, so that most rows take one line. */
  brief?: boolean;
  /** Stands under the store's name. */
  children?: ReactNode;
}

/** A store's latest price and its date, with the pack that it was worked out from. */
export function PriceRow({ price, note, brief, children }: PriceRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const words = usePriceWords(price.receipt.currency);
  const { store, name } = useStoreLookup()(price.storeId);
  const { line, size, basis, offerPrice } = price;
  const isBest = note === 'cheapest';
  const pack = !brief && line.unit === 'each' && size;

  return (
    <Stack
      testID={isBest ? 'cheapest-price' : 'store-price'}
      style={[styles.row, brief && styles.brief, isBest && { backgroundColor: colors.successTint }]}
    >
      <Inline>
        <StoreMonogram store={store} size={MONOGRAM} />
        <Stack grow>
          <Inline align="baseline">
            <Inline grow wrap align="baseline" style={styles.flowing}>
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
            <Text variant="strong" figures color={isBest ? 'success' : 'heading'}>
              {words.price(price.price, basis)}
            </Text>
          </Inline>
          <Inline wrap justify="flex-end" style={styles.flowing}>
            {pack && (
              <Text variant="caption" style={styles.pack}>
                {t('compare.pack', { price: words.printed(line), size: words.size(pack) })}
              </Text>
            )}
            {offerPrice !== null && (
              <Text variant="caption" color="accent">
                {t('compare.offer', { price: words.price(offerPrice, basis) })}
              </Text>
            )}
            {note && (
              <Text variant="caption" weight="bold" color={NOTE_COLORS[note]}>
                {t(`compare.notes.${note}`)}
              </Text>
            )}
          </Inline>
        </Stack>
      </Inline>
      {children && <Inline style={styles.extra}>{children}</Inline>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.sm, marginHorizontal: -space.xs, borderRadius: radius.md },
  brief: { paddingVertical: space.xs },
  flowing: { rowGap: 0 },
  name: { flexShrink: 1 },
  pack: { flexGrow: 1, flexShrink: 1 },
  extra: { paddingLeft: MONOGRAM + space.sm },
});
