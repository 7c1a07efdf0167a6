import type { Span } from '@capazo/core/analytics';
import { useNavigation } from '@react-navigation/native';

import type { HistoryParams } from '@/app/navigation/routes';

/** Opens History on the receipts behind a figure: a span's groceries, unless told otherwise. */
export function useOpenHistory({ from, to }: Span): (filter?: HistoryParams) => void {
  const navigation = useNavigation();
  return (filter) =>
    navigation.navigate('Tabs', {
      screen: 'History',
      params: { kind: 'grocery', from, to, ...filter },
    });
}
