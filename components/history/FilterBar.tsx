import { filtersSchema, hasFilters, type Filters } from '@capazo/core/history';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, IconBox, IconButton, OptionSheet } from '@/components/ui';
import { space } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';

import { DatesSheet } from './DatesSheet';
import {
  CHOICE_FILTERS,
  OPTION_ICON,
  useFilterOptions,
  type ChoiceFilter,
} from './useFilterOptions';

function useDatesText({ from, to }: Filters): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  if (from && to) return format.span({ from, to });
  if (from) return t('history.dates.since', { day: format.day(from) });
  return to && t('history.dates.until', { day: format.day(to) });
}

interface FilterBarProps {
  filters: Filters;
  onChange: (change: { filters: Filters }) => void;
}

/** A chip for each filter. Those in use come first, so that none works out of sight. */
export const FilterBar = memo(function FilterBar({ filters, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const options = useFilterOptions();
  const [open, setOpen] = useState<ChoiceFilter | 'dates'>();
  const close = () => setOpen(undefined);
  const set = (part: object) => onChange({ filters: filtersSchema.parse({ ...filters, ...part }) });

  const chips = [
    ...CHOICE_FILTERS.map((key) => ({
      key,
      chosen: options[key].find(({ value }) => value === filters[key])?.label,
    })),
    { key: 'dates' as const, chosen: useDatesText(filters) },
  ];
  const inUse = chips.filter(({ chosen }) => chosen);

  return (
    <>
      <ScrollView
        key={inUse.length}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {hasFilters(filters) && (
          <IconButton
            icon="filter-off-outline"
            label={t('history.filters.clear')}
            onPress={() => onChange({ filters: {} })}
          />
        )}
        {[...inUse, ...chips.filter(({ chosen }) => !chosen)].map(({ key, chosen }) => (
          <Chip
            key={key}
            text={chosen ?? t(`history.filters.${key}`)}
            label={chosen && `${t(`history.filters.${key}`)}: ${chosen}`}
            state={chosen ? 'selected' : 'plain'}
            trailingIcon="chevron-down"
            onPress={() => setOpen(key)}
          />
        ))}
      </ScrollView>
      {open === 'dates' && (
        <DatesSheet from={filters.from} to={filters.to} onChange={set} onClose={close} />
      )}
      {open && open !== 'dates' && (
        <OptionSheet<string | undefined>
          title={t(`history.filters.${open}`)}
          options={[
            {
              value: undefined,
              label: t(`history.any.${open}`),
              leading: <IconBox icon="view-grid-outline" size={OPTION_ICON} />,
            },
            ...options[open],
          ]}
          value={filters[open]}
          onChange={(value) => set({ [open]: value })}
          onClose={close}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.md, alignItems: 'center' },
});
