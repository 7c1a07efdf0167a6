import type { StorePrice } from '@capazo/core/compare';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Inline, Stack, StoreMonogram, Text } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';
import { useStoreLookup } from '@/hooks/useStoreLookup';
import { themedStyles } from '@/hooks/useTheme';

import { usePriceWords } from './usePriceWords';

const MONOGRAM = 32;
const NOTE_COLORS = { cheapest: 'success', notCompared: 'warning', stale: 'muted' } as const;

export type PriceNote = keyof typeof NOTE_COLORS;

interface PriceRowProps {
  price: StorePrice;
  note?: PriceNote;
  /** Stands under the store's name. */
  children?: ReactNode;
}

/** A store's latest price and its date, with the pack that it was worked out from. */
export function PriceRow({ price, note, children }: PriceRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const words = usePriceWords(price.receipt.currency);
  const { store, name } = useStoreLookup()(price.storeId);
  const { line, size, basis, offerPrice } = price;
  const isBest = note === 'cheapest';

  const day = format.day(price.day, note === 'stale' ? 'medium' : 'short');
  const pack =
    size &&
    line.unit === 'each' &&
    t('compare.pack', { price: words.printed(line), size: words.size(size) });
  return (
    <Stack
      testID={isBest ? 'cheapest-price' : 'store-price'}
      style={[styles.row, isBest && styles.best]}
    >
      <Inline>
        <StoreMonogram store={store} size={MONOGRAM} />
        <Stack grow>
          <Inline justify="space-between" align="baseline">
            <Text
              variant="small"
              weight={isBest ? 'bold' : 'medium'}
              color="heading"
              numberOfLines={2}
              style={styles.name}
            >
              {name}
            </Text>
            <Text variant="strong" figures color={isBest ? 'success' : 'heading'}>
              {words.price(price.price, basis)}
            </Text>
          </Inline>
          <Inline justify="space-between" wrap style={styles.captions}>
            <Text variant="caption">{pack ? `${day} · ${pack}` : day}</Text>
            {note && (
              <Text variant="caption" weight="bold" color={NOTE_COLORS[note]}>
                {t(`compare.notes.${note}`)}
              </Text>
            )}
            {offerPrice !== null && (
              <Text variant="caption" color="accent">
                {t('compare.offer', { price: words.price(offerPrice, basis) })}
              </Text>
            )}
          </Inline>
        </Stack>
      </Inline>
      {children && <Inline style={styles.extra}>{children}</Inline>}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { padding: space.sm, marginHorizontal: -space.sm, borderRadius: radius.lg },
  best: { backgroundColor: colors.successTint },
  name: { flexShrink: 1 },
  captions: { rowGap: 0 },
  extra: { paddingLeft: MONOGRAM + space.sm, paddingTop: space.xs },
}));
