import { isBasketDiscount, lineName, type UnfiledLine } from '@capazo/core/receipts';
import { lineTypeOf } from '@capazo/core/review';
import { useTranslation } from 'react-i18next';

import { CategoryIcon, IconBox, Inline, Money, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { dotted } from './wording';

const LINE_ICON = 36;

export function LineIcon({ line }: { line: UnfiledLine }) {
  return isBasketDiscount(line) ? (
    <IconBox icon="ticket-percent-outline" tone="success" size={LINE_ICON} />
  ) : (
    <CategoryIcon category={line.categoryId} size={LINE_ICON} />
  );
}

/** A line's name and amount, over how that amount came about. */
export function LineText({ line, currency }: { line: UnfiledLine; currency: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const type = lineTypeOf(line);
  const quantity = format.decimal(Math.abs(line.quantity));
  const price = format.unitPrice(Math.abs(line.unitPrice), currency);
  const working =
    line.unit === 'each'
      ? quantity !== '1' && `${quantity} × ${price}`
      : `${quantity} ${line.unit} × ${price}/${line.unit}`;

  return (
    <Inline grow gap="gap">
      <Stack grow>
        <Text variant="small" weight="medium" color="heading">
          {lineName(line) || t(`review.line.types.${type}`)}
        </Text>
        <Text variant="caption">
          {type === 'discount'
            ? t('receipt.basketDiscount')
            : dotted(
                type === 'refund' && t('receipt.refund'),
                working,
                line.reduced && t('receipt.reduced'),
                format.category(line.categoryId),
              )}
        </Text>
        {type === 'item' && line.discount > 0 && (
          <Text variant="caption" color="success">
            {t('receipt.off', { amount: format.money(line.discount, currency) })}
          </Text>
        )}
        {line.uncertain && (
          <Text variant="caption" weight="bold" color="warning">
            {t('review.uncertain')}
          </Text>
        )}
      </Stack>
      <Money
        amount={line.lineTotal}
        currency={currency}
        color={line.lineTotal < 0 ? 'success' : 'heading'}
      />
    </Inline>
  );
}
