import type { Comparison } from '@capazo/core/compare';

import { OtherCurrencyNote } from '@/components/analytics/OtherCurrencyNote';
import { useAfterPaint } from '@/hooks/useAfterPaint';

import { CompareHint } from './CompareHint';
import { CompareSuggestions } from './CompareSuggestions';
import { SavingHero } from './SavingHero';

export function CompareHeader({ comparison }: { comparison: Comparison }) {
  const isDrawn = useAfterPaint(true);
  const hasVerdict = comparison.regulars.some((regular) => regular.verdict);
  return (
    <>
      {hasVerdict ? (
        <SavingHero comparison={comparison} />
      ) : (
        <OtherCurrencyNote
          offerSwitch
          leftOut={comparison.leftOut}
          currency={comparison.currency}
        />
      )}
      {isDrawn && <CompareSuggestions comparison={comparison} />}
      <CompareHint comparison={comparison} />
    </>
  );
}
