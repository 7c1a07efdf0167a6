import { RECEIPT_KINDS, type ReceiptKind } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { IconBox, type Option } from '@/components/ui';

export const KIND_LOOKS = {
  grocery: { name: 'common.groceries', icon: 'basket-outline', tone: 'accent' },
  other: { name: 'common.otherSpending', icon: 'silverware-fork-knife', tone: 'info' },
} as const;

export function useKindOptions(): Option<ReceiptKind>[] {
  const { t } = useTranslation();
  return RECEIPT_KINDS.map((value) => {
    const { name, ...look } = KIND_LOOKS[value];
    return { value, label: t(name), leading: <IconBox {...look} size={36} /> };
  });
}
