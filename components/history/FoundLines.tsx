import type { Line } from '@capazo/core/entities';
import { lineName } from '@capazo/core/receipts';
import { useTranslation } from 'react-i18next';

import { Inline, Money, Stack, Text } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';

const MOST_SHOWN = 3;

/** The lines for which a receipt was found, with what each cost. */
export function FoundLines({ lines, currency }: { lines: readonly Line[]; currency: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (lines.length === 0) return null;
  return (
    <Stack gap="xs" style={styles.box}>
      {lines.slice(0, MOST_SHOWN).map((line, place) => (
        <Inline key={place}>
          <Text variant="small" numberOfLines={1} style={styles.name}>
            {lineName(line)}
          </Text>
          <Money
            variant="small"
            weight="bold"
            color="heading"
            amount={line.lineTotal}
            currency={currency}
          />
        </Inline>
      ))}
      {lines.length > MOST_SHOWN && (
        <Text variant="caption">
          {t('history.moreLines', { count: lines.length - MOST_SHOWN })}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  name: { flex: 1 },
}));
