import { suggestStores } from '@capazo/core/review';

import { Chip, Inline } from '@/components/ui';
import { selectStoresById, useAppSelector } from '@/store';
import { selectVisitedStoreIds } from '@/store/history/selectors';

interface StoreSuggestionsProps {
  typed: string;
  onChoose: (name: string) => void;
}

/** The user's own stores that fit what is typed, so that one shop does not become two. */
export function StoreSuggestions({ typed, onChoose }: StoreSuggestionsProps) {
  const stores = useAppSelector(selectStoresById);
  const visited = useAppSelector(selectVisitedStoreIds).flatMap((id) => stores[id] ?? []);
  const suggested = suggestStores(typed, visited);
  if (suggested.length === 0) return null;
  return (
    <Inline wrap style={{ rowGap: 0 }}>
      {suggested.map(({ id, name }) => (
        <Chip key={id} text={name} onPress={() => onChoose(name)} />
      ))}
    </Inline>
  );
}
