import type { Product } from '@capazo/core/entities';
import type { MergeSuggestion } from '@capazo/core/products';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChartCard } from '@/components/charts/ChartCard';
import { Button, CategoryIcon, Inline, Stack, Tag, Text } from '@/components/ui';

import { useProductEdits } from './useProductEdits';

interface SuggestionCardProps {
  suggestions: readonly MergeSuggestion[];
  /** What helps to recognise a product, such as where it was bought. */
  describe?: (product: Product) => string | undefined;
}

/** Asks about the first of some likely matches. Draws nothing where there is none. */
export function SuggestionCard({
  suggestions: [suggestion, ...rest],
  describe,
}: SuggestionCardProps) {
  const { t } = useTranslation();
  const edits = useProductEdits();
  if (!suggestion) return null;

  const { source, target } = suggestion;
  const waiting = rest.length > 0 && (
    <Tag label={t('compare.suggest.more', { count: rest.length })} />
  );
  return (
    <ChartCard title={t('compare.suggest.title')} hint={t('compare.suggest.hint')} action={waiting}>
      {[target, source].map((product) => (
        <Inline key={product.id} gap="gap">
          <CategoryIcon category={product.defaultCategoryId} size={32} />
          <Stack grow>
            <Text variant="small" weight="bold" color="heading">
              {product.displayName}
            </Text>
            {describe && <Text variant="caption">{describe(product)}</Text>}
          </Stack>
        </Inline>
      ))}
      <Inline wrap>
        <Button
          compact
          variant="secondary"
          label={t('compare.suggest.no')}
          onPress={() => edits.keepApart(source, target)}
          style={styles.answer}
        />
        <Button
          compact
          variant="tinted"
          label={t('compare.suggest.yes')}
          onPress={() => edits.merge(source, target)}
          style={styles.answer}
        />
      </Inline>
    </ChartCard>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, minWidth: '40%' } });
