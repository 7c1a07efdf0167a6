import { useTranslation } from 'react-i18next';

import { MissingReceipt } from '@/components/receipt/MissingReceipt';
import { PhotoViewer } from '@/components/receipt/PhotoViewer';
import { Loading, Notice, Screen, Stack } from '@/components/ui';
import { space } from '@/constants/scales';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useReceiptImages } from '@/hooks/useReceiptImages';
import { selectReceipt, useAppSelector } from '@/store';

import type { StackScreen } from '../navigation/routes';

export function PhotoScreen({ route }: StackScreen<'Photo'>) {
  const { t } = useTranslation();
  const receipt = useAppSelector((state) => selectReceipt(state, route.params.id));
  const { status, uris } = useReceiptImages(receipt);
  const paddingBottom = useBottomClearance();
  if (!receipt) return <MissingReceipt />;

  return (
    <Screen title={t('receipt.photo.title')} scroll={false}>
      <Stack grow style={{ padding: space.sm, paddingBottom }}>
        {status === 'ready' && <PhotoViewer uris={uris} />}
        {status === 'loading' && <Loading />}
        {status !== 'ready' && status !== 'loading' && (
          <Notice tone="info" message={t(`receipt.photo.${status}`)} />
        )}
      </Stack>
    </Screen>
  );
}
