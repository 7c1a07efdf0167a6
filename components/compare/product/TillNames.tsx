import { mergedInto, type ProductProfile } from '@capazo/core/compare';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts/ChartCard';
import { Button, Chip, Inline, Stack, Text } from '@/components/ui';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useShowMore } from '@/hooks/useShowMore';
import { useStoreLookup } from '@/hooks/useStoreLookup';
import { selectCatalogue } from '@/store';
import { selectProducts } from '@/store/compare/selectors';

import { useProductEdits } from '../useProductEdits';
import { MergeSheet } from './MergeSheet';

const FIRST_ROWS = 5;

interface Name {
  key: string;
  name: string;
  caption: string;
  action?: { text: string; onPress: () => void };
}

function useNames({ product, tillNames }: ProductProfile): Name[] {
  const { t } = useTranslation();
  const edits = useProductEdits();
  const lookUp = useStoreLookup();
  const merged = mergedInto(
    product,
    useFocusedSelector(selectProducts),
    useFocusedSelector(selectCatalogue),
  );
  const separating = (name: string) => ({
    text: t('compare.names.separate'),
    onPress: () => edits.separate(product, name),
  });
  return [
    ...merged.map((source) => ({
      key: source.id,
      name: source.displayName,
      caption: t('compare.names.merged'),
      action: { text: t('common.undo'), onPress: () => edits.undoMerge(source) },
    })),
    ...tillNames.map(({ name, storeIds }) => ({
      key: name,
      name,
      caption: storeIds.map((id) => lookUp(id).name).join(', '),
      action: tillNames.length > 1 ? separating(name) : undefined,
    })),
  ];
}

/** What counts as this product, with the means to put that right. */
export function TillNames({ profile }: { profile: ProductProfile }) {
  const { t } = useTranslation();
  const { shown, more } = useShowMore(useNames(profile), FIRST_ROWS);
  const [merging, setMerging] = useState(false);
  return (
    <ChartCard title={t('compare.names.title')} hint={t('compare.names.hint')}>
      {shown.map(({ key, name, caption, action }) => (
        <Inline key={key} gap="gap">
          <Stack grow>
            <Text variant="small" weight="medium" color="heading">
              {name}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {caption}
            </Text>
          </Stack>
          {action && <Chip {...action} label={`${action.text}: ${name}`} />}
        </Inline>
      ))}
      {more}
      <Button
        compact
        variant="tinted"
        icon="call-merge"
        label={t('compare.names.merge')}
        onPress={() => setMerging(true)}
      />
      {merging && <MergeSheet product={profile.product} onClose={() => setMerging(false)} />}
    </ChartCard>
  );
}
