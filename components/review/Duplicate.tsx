import type { Receipt } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReceiptRow } from '@/components/receipt/ReceiptRow';
import { useDeleteReceipt } from '@/components/receipt/useDeleteReceipt';
import { Button, Inline, Notice } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';
import { selectReceipt, useAppSelector } from '@/store';

/** The receipt that a scan seems to repeat, for as long as the user has that to decide. */
export function useOriginalOf(receipt: Receipt | undefined): Receipt | undefined {
  const id = receipt?.state === 'review' ? receipt.duplicateOfId : null;
  return useAppSelector((state) => (id ? selectReceipt(state, id) : undefined));
}

export function DuplicateWarning({ receipt }: { receipt: Receipt | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const original = useOriginalOf(receipt);
  if (!original) return null;
  return (
    <View style={styles.warning}>
      <Notice
        tone="warning"
        icon="content-copy"
        title={t('review.duplicate.title')}
        message={t('review.duplicate.message')}
      />
      <View style={styles.original}>
        <ReceiptRow receipt={original} />
      </View>
    </View>
  );
}

interface DuplicateChoiceProps {
  receipt: Receipt;
  saving: boolean;
  onKeep: () => void;
  onDiscard: () => void;
}

export function DuplicateChoice({ receipt, saving, onKeep, onDiscard }: DuplicateChoiceProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const remove = useDeleteReceipt(t('review.duplicate.discarded'));
  const discard = () => {
    onDiscard();
    remove(receipt.id);
  };
  return (
    <Inline gap="gap" wrap>
      <Button
        variant="secondary"
        label={t('review.duplicate.keep')}
        busy={saving}
        onPress={onKeep}
        style={styles.choice}
      />
      <Button label={t('review.duplicate.discard')} onPress={discard} style={styles.choice} />
    </Inline>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  warning: { borderRadius: radius.xl, backgroundColor: colors.warningTint, overflow: 'hidden' },
  original: { padding: space.sm, paddingTop: 0 },
  choice: { flexGrow: 1 },
}));
