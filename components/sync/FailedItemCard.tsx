import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, IconBox, Inline, Notice, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMessages } from '@/hooks/useMessages';
import { useRequest } from '@/hooks/useRequest';
import { localDay, type Formats } from '@/locales/format';
import {
  retryFailedItem,
  useAppDispatch,
  useAppSelector,
  type FailedItem,
  type RootState,
} from '@/store';

/** Enough for the user to know which one it is. */
function describe(state: RootState, { kind, id }: FailedItem, format: Formats): string | undefined {
  if (kind === 'stores') return state.stores[id]?.name;
  if (kind === 'products') return state.products[id]?.displayName;
  if (kind === 'corrections') return state.corrections[id]?.tillName;
  const receipt = state.receipts[id];
  if (!receipt) return undefined;
  const { storeId, purchasedAt, createdAt, total, currency } = receipt;
  const when = purchasedAt
    ? format.day(purchasedAt, 'short')
    : `${format.day(localDay(createdAt), 'short')}, ${format.time(createdAt)}`;
  return [
    storeId && state.stores[storeId]?.name,
    when,
    total !== null && format.money(total, currency),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function FailedItemCard({ item, onDrop }: { item: FailedItem; onDrop: () => void }) {
  const { t } = useTranslation();
  const { codeText, errorText } = useMessages();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const description = useAppSelector((state) => describe(state, item, format));
  const retry = useRequest(() => dispatch(retryFailedItem(item.key)));
  return (
    <Card>
      <Inline gap="gap">
        <IconBox icon={item.kind === 'scan' ? 'camera-outline' : 'pencil-outline'} tone="danger" />
        <Stack grow>
          <Text weight="bold" color="heading">
            {t(`sync.failed.kinds.${item.kind}`)}
          </Text>
          {!!description && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {description}
            </Text>
          )}
        </Stack>
      </Inline>
      <Text variant="small">{codeText(item.code)}</Text>
      {!!retry.error && <Notice tone="danger" message={errorText(retry.error)} />}
      <Inline wrap>
        <Button
          compact
          variant="secondary"
          label={t('sync.failed.drop')}
          onPress={onDrop}
          style={styles.action}
        />
        <Button
          compact
          variant="tinted"
          label={t('common.retry')}
          busy={retry.busy}
          onPress={retry.send}
          style={styles.action}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
