import type { Receipt } from '@capazo/core/entities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingReceipt } from '@/components/receipt/MissingReceipt';
import { ReviewForm } from '@/components/review/ReviewForm';
import { NEW_RECEIPT } from '@/components/review/useDraft';
import { ScanOutcome } from '@/components/scan/ScanOutcome';
import { useGoBack } from '@/hooks/useGoBack';
import { selectDraft, selectReceipt, useAppSelector } from '@/store';

import type { StackScreen } from '../navigation/routes';

function formTitleOf(receipt: Receipt | undefined) {
  if (receipt?.state === 'review') return 'review.title';
  return receipt?.state === 'confirmed' ? 'review.editTitle' : 'review.newTitle';
}

/** Follows one receipt from its upload to Save. Of a batch, each leads on to the next. */
function Review({ route, navigation }: StackScreen<'Review'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id, batch } = route.params;
  const receipt = useAppSelector((state) => selectReceipt(state, id));
  const hasDraft = useAppSelector((state) => selectDraft(state, id) !== undefined);
  const [byHand, setByHand] = useState(hasDraft);
  if (!receipt && id !== NEW_RECEIPT) return <MissingReceipt />;

  const ids = batch?.split(',') ?? [id];
  const number = ids.indexOf(id) + 1;
  const next = ids[number];
  const position = ids.length > 1 ? t('review.position', { number, of: ids.length }) : undefined;
  const moveOn = () => (next ? navigation.replace('Review', { id: next, batch }) : goBack());

  if (!receipt || byHand || receipt.state === 'review' || receipt.state === 'confirmed') {
    return (
      <ReviewForm receipt={receipt} title={position ?? t(formTitleOf(receipt))} onFinish={moveOn} />
    );
  }
  return (
    <ScanOutcome
      receipt={receipt}
      title={position ?? t('receipt.newScan')}
      hasNext={next !== undefined}
      onLeave={moveOn}
      onEnterByHand={() => setByHand(true)}
    />
  );
}

/** A notification can point an open Review at another receipt, which must not inherit its edits. */
export function ReviewScreen(props: StackScreen<'Review'>) {
  return <Review key={props.route.params.id} {...props} />;
}
