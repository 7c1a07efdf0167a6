import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

const STEP = 30;

/** The first rows of a list, and the button that unfolds more. It never hides a single row. */
export function useShowMore<Item>(
  items: readonly Item[],
  first: number,
): { shown: Item[]; more: ReactNode } {
  const { t } = useTranslation();
  const [steps, setSteps] = useState(0);
  const wanted = first + steps * STEP;
  const shown = items.slice(0, items.length === wanted + 1 ? undefined : wanted);
  const hidden = items.length - shown.length;
  const more = items.length > first + 1 && (
    <Button
      compact
      variant="ghost"
      icon={hidden > 0 ? 'chevron-down' : 'chevron-up'}
      label={
        hidden > 0 ? t('common.showMore', { count: Math.min(hidden, STEP) }) : t('common.showFewer')
      }
      onPress={() => setSteps(hidden > 0 ? steps + 1 : 0)}
    />
  );
  return { shown, more };
}
