import type { Receipt } from '@capazo/core/entities';
import { isInFlight } from '@capazo/core/sync';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeleteButton } from '@/components/receipt/DeleteButton';
import { StateTag } from '@/components/receipt/StateTag';
import {
  Button,
  Inline,
  ProgressBar,
  Screen,
  showErrorToast,
  Stack,
  Tag,
  Text,
  type ButtonProps,
} from '@/components/ui';
import { space } from '@/constants/scales';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRequest } from '@/hooks/useRequest';
import { knownCode, type AppErrorCode } from '@/services/errors';
import { retryScan, selectAllowance, useAppDispatch, useAppSelector } from '@/store';

import { ScanPicture } from './ScanPicture';
import { useScanStatus } from './useScanStatus';

/** Faults of the file itself, which sending it again cannot mend. */
const BEYOND_RETRY: AppErrorCode[] = [
  'unsupported_file',
  'file_too_large',
  'too_many_pixels',
  'too_many_photos',
  'too_many_pages',
  'too_many_lines',
  'photo_missing',
];

interface ScanOutcomeProps {
  receipt: Receipt;
  title: string;
  /** Whether leaving leads to another receipt of the same batch. */
  hasNext: boolean;
  onLeave: () => void;
  onEnterByHand: () => void;
}

function Actions({ receipt, hasNext, onLeave, onEnterByHand }: ScanOutcomeProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { send, busy } = useRequest(() => dispatch(retryScan(receipt.id)), showErrorToast);

  const leave = { label: t(hasNext ? 'review.next' : 'common.done'), onPress: onLeave };
  const byHand = { label: t('scan.byHand'), onPress: onEnterByHand };
  const retry = { label: t('scan.failed.retry'), busy, onPress: send };
  const rescan = {
    label: t('scan.again'),
    onPress: () => navigation.dispatch(StackActions.replace('Scan')),
  };

  const choices = (): [ButtonProps, ...ButtonProps[]] => {
    const mayRetry =
      receipt.state === 'failed' && !BEYOND_RETRY.includes(knownCode(receipt.rejectReason));
    if (mayRetry) return [retry, byHand, leave];
    if (isInFlight(receipt)) return [{ ...leave, variant: 'secondary' }, byHand, rescan];
    return hasNext ? [leave, byHand] : [rescan, byHand, leave];
  };
  const [main, ...others] = choices();

  return (
    <>
      <Button {...main} />
      <Inline wrap>
        {others.map((other) => (
          <Button key={other.label} compact variant="ghost" {...other} style={styles.fill} />
        ))}
      </Inline>
    </>
  );
}

/** A scan that is on its way, was rejected or failed: what happened, and what to do next. */
export function ScanOutcome(props: ScanOutcomeProps) {
  const { t } = useTranslation();
  const { receipt, title, onLeave } = props;
  const status = useScanStatus(receipt);
  useAnnouncement(status.title);
  const { scansLeft } = useAppSelector(selectAllowance);

  return (
    <Screen
      title={title}
      actions={<DeleteButton receipt={receipt} onDelete={onLeave} />}
      // A result is a moment away, and a tap meant for a button here would land on Save.
      footer={status.sent === undefined && <Actions {...props} />}
    >
      <Stack gap="md" justify="center" style={styles.fill}>
        <ScanPicture receipt={receipt} working={status.sent !== undefined} />
        {status.sent !== undefined && (
          <ProgressBar share={status.sent} label={t('scan.progress.uploading')} height={4} />
        )}
        <Stack role="status" gap="sm" align="center" style={styles.status}>
          <Inline wrap justify="center">
            <StateTag state={receipt.state} />
            <Tag label={t('scan.left', { count: scansLeft })} />
          </Inline>
          <Text variant="subtitle" role="heading" align="center">
            {status.title}
          </Text>
          <Text variant="small" align="center">
            {status.hint}
          </Text>
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { paddingVertical: space.sm }, fill: { flexGrow: 1 } });
