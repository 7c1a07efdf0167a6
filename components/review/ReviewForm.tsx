import type { Receipt } from '@capazo/core/entities';
import type { UnfiledLine } from '@capazo/core/receipts';
import { blankLine, checkDraft } from '@capazo/core/review';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/receipt/DeleteButton';
import { LineList } from '@/components/receipt/LineList';
import { PhotoThumb } from '@/components/receipt/PhotoThumb';
import { aboveKeyboard, IconButton, Screen, Stack } from '@/components/ui';
import { useReceiptImages } from '@/hooks/useReceiptImages';
import { newId } from '@/services/ids';

import { DetailsCard } from './DetailsCard';
import { DuplicateWarning } from './Duplicate';
import { Gaps } from './Gaps';
import { LineEditor } from './LineEditor';
import { LinesFoot, LinesHead } from './LinesFrame';
import { PhotoDock } from './PhotoDock';
import { ReviewFooter } from './ReviewFooter';
import { ReviewLine, type OpenLine } from './ReviewLine';
import { Suggestion } from './Suggestion';
import { useDocking } from './useDocking';
import { useDraft } from './useDraft';
import { useSaveReceipt } from './useSaveReceipt';

interface ReviewFormProps {
  /** Absent for a new receipt that is entered by hand. */
  receipt: Receipt | undefined;
  title: string;
  /** Called once the receipt is saved, discarded or deleted. */
  onFinish: () => void;
}

export function ReviewForm({ receipt, title, onFinish }: ReviewFormProps) {
  const { t } = useTranslation();
  const { draft, change, resumed, hold, startOver } = useDraft(receipt);
  const saving = useSaveReceipt(receipt, onFinish);
  const images = useReceiptImages(receipt);
  const list = useRef<FlashListRef<UnfiledLine>>(null);
  const [openLine, setOpenLine] = useState<OpenLine>();
  const [docked, setDocked] = useDocking(list);
  const [showErrors, setShowErrors] = useState(false);

  const { lines, currency } = draft;
  const check = checkDraft(draft);
  const details = { draft, check, onChange: change };

  const save = () => {
    if (check.reviewed) {
      hold();
      return saving.send(check.reviewed);
    }
    setShowErrors(true);
    list.current?.scrollToTop({ animated: true });
  };

  const renderLine = useCallback(
    ({ item }: { item: UnfiledLine }) => (
      <ReviewLine line={item} currency={currency} onOpen={setOpenLine} />
    ),
    [currency],
  );

  const actions = receipt && (
    <>
      {images.status === 'ready' && (
        <IconButton
          icon={docked ? 'image-off-outline' : 'image-outline'}
          label={t(docked ? 'review.hidePhoto' : 'review.showPhoto')}
          onPress={() => setDocked(!docked)}
        />
      )}
      <DeleteButton receipt={receipt} onDelete={onFinish} />
    </>
  );

  const head = (
    <Stack gap="md">
      <DuplicateWarning receipt={receipt} />
      {resumed && (
        <Suggestion
          tone="info"
          message={t('review.resumed')}
          action={t('review.startOver')}
          onAccept={startOver}
        />
      )}
      <DetailsCard
        {...details}
        showErrors={showErrors}
        photo={!docked && <PhotoThumb images={images} onPress={() => setDocked(true)} />}
      />
      <Gaps {...details} receipt={receipt} />
      <LinesHead lines={lines} />
    </Stack>
  );

  const footer = (
    <ReviewFooter
      receipt={receipt}
      draft={draft}
      total={check.total}
      saving={saving}
      onSave={save}
      onDiscard={onFinish}
    />
  );

  return (
    <Screen title={title} scroll={false} actions={actions} footer={footer}>
      {receipt && docked && <PhotoDock id={receipt.id} uris={images.uris} />}
      <LineList
        ref={list}
        renderScrollComponent={aboveKeyboard}
        data={lines}
        renderItem={renderLine}
        ListHeaderComponent={head}
        ListFooterComponent={
          <LinesFoot
            draft={draft}
            total={check.total}
            onAdd={() => setOpenLine({ line: blankLine(newId()), part: 'new' })}
          />
        }
      />
      {openLine && (
        <LineEditor
          {...openLine}
          draft={draft}
          onChange={change}
          onClose={() => setOpenLine(undefined)}
        />
      )}
    </Screen>
  );
}
