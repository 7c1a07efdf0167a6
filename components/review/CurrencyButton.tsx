import { USER_CURRENCIES } from '@capazo/core/entities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, OptionSheet, Text, Touchable } from '@/components/ui';
import { layout, radius, space } from '@/constants/scales';

/** What a shopper from the UK or Spain is likeliest to pay in abroad. */
const TRAVEL_CURRENCIES = 'USD CHF CAD AUD DKK NOK SEK PLN CZK TRY MAD MXN'.split(' ');

interface CurrencyButtonProps {
  currency: string;
  onChange: (currency: string) => void;
}

export function CurrencyButton({ currency, onChange }: CurrencyButtonProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // The one that was read stays on offer after another is chosen.
  const [offered] = useState([...new Set([...USER_CURRENCIES, currency, ...TRAVEL_CURRENCIES])]);
  const title = t('review.currency');
  return (
    <>
      <Touchable
        label={`${title}: ${currency}`}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text variant="small" weight="bold" color="accent">
          {currency}
        </Text>
        <Icon name="chevron-down" color="accent" size={16} />
      </Touchable>
      {open && (
        <OptionSheet
          title={title}
          options={offered.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
});
