import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/receipt/DeleteButton';
import { LineList } from '@/components/receipt/LineList';
import { MissingReceipt } from '@/components/receipt/MissingReceipt';
import { ReceiptFoot } from '@/components/receipt/ReceiptFoot';
import { ReceiptHead } from '@/components/receipt/ReceiptHead';
import { ReceiptLine } from '@/components/receipt/ReceiptLine';
import { Button, Screen } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { selectReceipt, useAppSelector } from '@/store';

import type { StackScreen } from '../navigation/routes';

export function ReceiptScreen({ route, navigation }: StackScreen<'Receipt'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id } = route.params;
  const receipt = useAppSelector((state) => selectReceipt(state, id));
  if (!receipt) return <MissingReceipt />;

  return (
    <Screen
      title={t('receipt.title')}
      scroll={false}
      actions={<DeleteButton receipt={receipt} onDelete={goBack} />}
      footer={
        <Button
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('Review', { id })}
        />
      }
    >
      <LineList
        data={receipt.lines}
        renderItem={({ item }) => <ReceiptLine line={item} currency={receipt.currency} />}
        ListHeaderComponent={<ReceiptHead receipt={receipt} />}
        ListFooterComponent={<ReceiptFoot receipt={receipt} />}
      />
    </Screen>
  );
}
