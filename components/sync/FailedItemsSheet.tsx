import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { useRequest } from '@/hooks/useRequest';
import { dropFailedItem, selectFailedItems, useAppDispatch, useAppSelector } from '@/store';

import { FailedItemCard } from './FailedItemCard';

/** The rest move up as these are dealt with. */
const MOST_SHOWN = 30;

/** What the server refused, each with its reason and a way to retry or give up. */
export function FailedItemsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { errorText } = useMessages();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectFailedItems);
  const [keyToDrop, setKeyToDrop] = useState<string | null>(null);
  const drop = useRequest((key: string) => dispatch(dropFailedItem(key)));
  const toDrop = items.find((item) => item.key === keyToDrop);

  if (!toDrop) {
    return (
      <Sheet title={t('sync.failed.title')} onClose={onClose}>
        <Text variant="small">{t('sync.failed.hint')}</Text>
        {items.slice(0, MOST_SHOWN).map((item) => (
          <FailedItemCard key={item.key} item={item} onDrop={() => setKeyToDrop(item.key)} />
        ))}
      </Sheet>
    );
  }

  const goBack = () => setKeyToDrop(null);
  const footer = (
    <>
      <Button
        variant="danger"
        label={t('sync.failed.drop')}
        busy={drop.busy}
        onPress={() => drop.send(toDrop.key)}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={goBack} />
    </>
  );
  return (
    <Sheet title={t('sync.failed.dropTitle')} onClose={goBack} footer={footer}>
      <Text>{t(toDrop.kind === 'scan' ? 'sync.failed.dropScan' : 'sync.failed.dropChange')}</Text>
      {!!drop.error && <Notice tone="danger" message={errorText(drop.error)} />}
    </Sheet>
  );
}
