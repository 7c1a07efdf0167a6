import { useTranslation } from 'react-i18next';

import { RegularList } from '@/components/compare/RegularList';
import { Loading, Screen } from '@/components/ui';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectPurchasesStatus } from '@/store/analytics/selectors';

export function CompareScreen() {
  const { t } = useTranslation();
  const status = useFocusedSelector(selectPurchasesStatus);
  return (
    <Screen title={t('common.tabs.Compare')} scroll={false}>
      {status === 'loading' ? <Loading /> : <RegularList />}
    </Screen>
  );
}
