import { pushGateway } from 'capazo-push-gateway';
import { useEffect } from 'react';

import { showErrorToast } from '@/components/ui';
import { useRequest } from '@/hooks/useRequest';
import { reportError } from '@/services/crashReports';
import { useAppDispatch, useAppSelector } from '@/store';
import { askPermission, checkPermission } from '@/store/notifications/permission';
import { selectPushPermission } from '@/store/notifications/selectors';

export function usePushPermission() {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPushPermission);
  const { send: ask } = useRequest(() => dispatch(askPermission(pushGateway)), showErrorToast);
  // A browser's permission can be changed without ever leaving the page.
  useEffect(() => void dispatch(checkPermission(pushGateway)).catch(reportError), [dispatch]);
  return { permission, ask };
}
