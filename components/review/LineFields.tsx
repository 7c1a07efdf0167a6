import type { CategoryKey } from '@capazo/core/categories';
import { UNITS } from '@capazo/core/entities';
import { LINE_TYPES, type LineEdit, type LineForm } from '@capazo/core/review';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BoundField,
  CategoryIcon,
  FieldFrame,
  Icon,
  Inline,
  Segments,
  Stack,
  Text,
  Touchable,
  useFieldStyles,
} from '@/components/ui';
import { space } from '@/constants/scales';
import { useFormat } from '@/hooks/useFormat';

function CategoryField({ category, onPress }: { category: CategoryKey; onPress: () => void }) {
  const { t } = useTranslation();
  const name = useFormat().category(category);
  const { box } = useFieldStyles();
  const label = t('review.line.category');
  return (
    <FieldFrame label={label}>
      <Touchable label={`${label}: ${name}`} onPress={onPress} style={[box, styles.category]}>
        <CategoryIcon category={category} size={34} />
        <Text weight="medium" color="heading" style={styles.grow}>
          {name}
        </Text>
        <Icon name="chevron-right" color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

interface LineFieldsProps {
  control: Control<LineForm, unknown, LineEdit>;
  category: CategoryKey;
  focusName: boolean;
  nameHint?: string;
  onPickCategory: () => void;
  onSubmit: () => void;
}

export function LineFields({
  control,
  category,
  focusName,
  nameHint,
  onPickCategory,
  onSubmit,
}: LineFieldsProps) {
  const { t } = useTranslation();
  const type = useController({ control, name: 'type' }).field;
  const unit = useController({ control, name: 'unit' }).field;

  const figure = (name: 'quantity' | 'unitPrice' | 'discount', label: string) => (
    <Stack style={styles.half}>
      <BoundField
        control={control}
        name={name}
        label={label}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={onSubmit}
      />
    </Stack>
  );

  return (
    <>
      <Segments
        label={t('review.line.type')}
        options={LINE_TYPES.map((value) => ({ value, label: t(`review.line.types.${value}`) }))}
        value={type.value}
        onChange={type.onChange}
      />
      <BoundField
        control={control}
        name="name"
        label={t('review.line.name')}
        hint={nameHint}
        autoFocus={focusName}
        autoCorrect={false}
        onSubmitEditing={onSubmit}
      />
      <Inline gap="gap" align="flex-start">
        {type.value !== 'discount' && figure('unitPrice', t(`review.line.prices.${unit.value}`))}
        {figure('discount', t('review.line.discount'))}
      </Inline>
      {type.value !== 'discount' && (
        <>
          <Inline gap="gap" align="flex-start">
            {figure('quantity', t('review.line.quantity'))}
            <Stack style={[styles.half, styles.units]}>
              <FieldFrame label={t('review.line.unit')}>
                <Stack style={styles.level}>
                  <Segments
                    label={t('review.line.unit')}
                    options={UNITS.map((value) => ({
                      value,
                      label: t(`review.line.units.${value}`),
                    }))}
                    value={unit.value}
                    onChange={unit.onChange}
                  />
                </Stack>
              </FieldFrame>
            </Stack>
          </Inline>
          <CategoryField category={category} onPress={onPickCategory} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  category: { paddingLeft: space.sm, paddingRight: space.sm, gap: space.gap },
  grow: { flex: 1 },
  half: { flexBasis: 156, flexGrow: 1, flexShrink: 1 },
  units: { flexShrink: 0 },
  level: { paddingTop: space.xs },
});
