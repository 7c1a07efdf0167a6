import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { STATE_LOOKS } from '@/components/receipt/StateTag';
import { showToast } from '@/components/ui';
import { reportError } from '@/services/crashReports';
import { photoDevice, withPrepared } from '@/services/photos';
import { addAppListener, queueScan, scanFinished, useAppDispatch } from '@/store';

/** Looks after scans that the user is not watching. It draws nothing. */
export function ScanWatcher() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    photoDevice
      .recover()
      .then(async ({ tray, files }) => {
        if (tray)
          navigation.dispatch(
            StackActions.push('Scan', { tray: { ...tray, files: [...tray.files, ...files] } }),
          );
        // Several files come from the library, where they still are. One may be the camera's only copy.
        else if (files.length === 1)
          await withPrepared(files, (ready) => dispatch(queueScan(ready)));
      })
      .catch(reportError);
  }, [dispatch, navigation]);

  useEffect(
    () =>
      dispatch(
        addAppListener({
          actionCreator: scanFinished,
          effect: ({ payload: { receipt } }) => {
            const { id, state } = receipt;
            const isReviewing = navigation.getState()?.routes.at(-1)?.name === 'Review';
            if (isReviewing || (state !== 'review' && state !== 'rejected' && state !== 'failed'))
              return;
            showToast(t(`scan.finished.${state}`), {
              icon: STATE_LOOKS[state].icon,
              action: {
                label: t('scan.finished.open'),
                onPress: () => navigation.navigate('Review', { id }),
              },
            });
          },
        }),
      ),
    [dispatch, navigation, t],
  );

  return null;
}
