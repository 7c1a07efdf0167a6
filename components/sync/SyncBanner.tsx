import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ProgressBar } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { useRequest } from '@/hooks/useRequest';
import { useTheme } from '@/hooks/useTheme';
import {
  selectConnection,
  selectFailedItems,
  selectFirstSync,
  selectStorageFull,
  selectWaiting,
  syncNow,
  useAppDispatch,
  useAppSelector,
  type RootState,
} from '@/store';

import { FailedItemsSheet } from './FailedItemsSheet';
import { Strip, type Placed } from './Strip';

/** Null for a history that comes in one page, whose progress would only flash by. */
function selectFetchedShare(state: RootState): number | null {
  const { received = 0, total = null } = selectFirstSync(state) ?? {};
  return total !== null && received < total ? received / total : null;
}

function useWaitingText(): string {
  const { t } = useTranslation();
  const waiting = useAppSelector(selectWaiting);
  if (waiting.total === 0) return t('sync.carryOn');
  const scans = t('sync.scans', { count: waiting.scans });
  const changes = t('sync.changes', { count: waiting.changes });
  if (waiting.scans === 0) return t('sync.waiting', { work: changes });
  return t('sync.waiting', { work: waiting.changes ? t('sync.both', { scans, changes }) : scans });
}

function Offline(place: Placed) {
  const { t } = useTranslation();
  const detail = useWaitingText();
  return (
    <Strip {...place} tone="warning" icon="wifi-off" title={t('sync.offline')} detail={detail} />
  );
}

function Unreachable(place: Placed) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const detail = useWaitingText();
  const retry = useRequest(() => dispatch(syncNow()));
  return (
    <Strip
      {...place}
      tone="warning"
      icon="cloud-off-outline"
      title={t('sync.unreachable')}
      detail={detail}
    >
      <Button
        compact
        variant="ghost"
        label={t('common.retry')}
        busy={retry.busy}
        onPress={retry.send}
        style={styles.action}
      />
    </Strip>
  );
}

function FirstSync(place: Placed) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const share = useAppSelector(selectFetchedShare) ?? 1;
  return (
    <Strip
      {...place}
      tone="info"
      icon="cloud-download-outline"
      title={t('sync.firstSync')}
      detail={t('sync.firstSyncHint')}
    >
      <View style={[styles.progress, { borderColor: colors.info }]}>
        <ProgressBar share={share} swatch={colors.info} label={t('sync.firstSync')} />
      </View>
    </Strip>
  );
}

function StorageFull(place: Placed) {
  const { t } = useTranslation();
  return (
    <Strip
      {...place}
      tone="danger"
      icon="harddisk-remove"
      title={t('sync.storageFull.title')}
      detail={t('sync.storageFull.hint')}
    />
  );
}

function Failed(place: Placed) {
  const { t } = useTranslation();
  const count = useAppSelector(selectFailedItems).length;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Strip
        {...place}
        tone="danger"
        icon="alert-circle-outline"
        title={t('sync.failed.banner', { count })}
      >
        <Button
          compact
          variant="ghost"
          label={t('sync.failed.open')}
          onPress={() => setOpen(true)}
          style={styles.action}
        />
      </Strip>
      {isOpen && <FailedItemsSheet onClose={() => setOpen(false)} />}
    </>
  );
}

/** Shows nothing while all is well. */
export function SyncBanner() {
  const connection = useAppSelector(selectConnection);
  const isFetching = useAppSelector((state) => selectFetchedShare(state) !== null);
  const isFull = useAppSelector(selectStorageFull);
  const hasFailed = useAppSelector(selectFailedItems).length > 0;
  return [
    { key: 'full', News: StorageFull, isDue: isFull },
    { key: 'offline', News: Offline, isDue: connection === 'offline' },
    { key: 'unreachable', News: Unreachable, isDue: connection === 'unreachable' },
    { key: 'fetching', News: FirstSync, isDue: connection === 'online' && isFetching },
    { key: 'failed', News: Failed, isDue: hasFailed },
  ]
    .filter(({ isDue }) => isDue)
    .map(({ key, News }, index) => <News key={key} isTop={index === 0} />);
}

const styles = StyleSheet.create({
  // The button's text, not its edge, lines up with the screen's margin.
  action: { marginRight: -space.gap },
  progress: { width: '20%', borderWidth: 1, borderRadius: radius.pill },
});
