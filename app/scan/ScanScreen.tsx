import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { NEW_RECEIPT } from '@/components/review/useDraft';
import { LeaveGuard } from '@/components/scan/LeaveGuard';
import { LimitReached } from '@/components/scan/LimitReached';
import { Sources } from '@/components/scan/Sources';
import { TrayFooter, TrayView } from '@/components/scan/TrayView';
import { useCapture } from '@/components/scan/useCapture';
import { Notice, Screen } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { reportError } from '@/services/crashReports';
import { hasCameraAccess, photoDevice, traySchema } from '@/services/photos';
import { selectAllowance, useAppSelector } from '@/store';

import type { StackScreen } from '../navigation/routes';

export function ScanScreen({ navigation, route }: StackScreen<'Scan'>) {
  const { t } = useTranslation();
  const { errorText } = useMessages();
  const { scansLeft, resetAt } = useAppSelector(selectAllowance);

  const review = ([id = NEW_RECEIPT, ...rest]: string[]) =>
    navigation.replace('Review', rest.length > 0 ? { id, batch: [id, ...rest].join() } : { id });
  const enterByHand = () => review([NEW_RECEIPT]);
  const capture = useCapture(review, traySchema.safeParse(route.params?.tray).data);
  const { tray, busy, error } = capture;

  // The first visit shows how to frame a receipt. Once the camera is allowed, it opens at once.
  const openCamera = useEffectEvent(async () => {
    const mayOpen = photoDevice.opensCameraUnasked && scansLeft > 0 && !tray;
    if (mayOpen && (await hasCameraAccess())) capture.pick('camera');
  });
  useEffect(() => void openCamera().catch(reportError), []);

  if (scansLeft === 0 && !tray && !busy) {
    return (
      <Screen title={t('common.scanReceipt')}>
        <LimitReached resetAt={resetAt} onEnterByHand={enterByHand} />
      </Screen>
    );
  }

  const hasFiles = tray !== undefined && tray.files.length > 0;
  return (
    <Screen
      title={t('common.scanReceipt')}
      footer={hasFiles && <TrayFooter tray={tray} capture={capture} scansLeft={scansLeft} />}
    >
      {error !== undefined && <Notice tone="danger" message={errorText(error)} />}
      {tray ? (
        <TrayView tray={tray} capture={capture} />
      ) : (
        <Sources capture={capture} scansLeft={scansLeft} onEnterByHand={enterByHand} />
      )}
      {hasFiles && !busy && <LeaveGuard files={tray.files} />}
    </Screen>
  );
}
