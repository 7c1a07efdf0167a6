import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/art/Illustration';
import { Button, EmptyState, Rise, type IconName } from '@/components/ui';
import { space } from '@/constants/scales';

/** The empty state of a screen that only more receipts can fill. */
export function ScanInvitation({
  icon,
  ...words
}: {
  icon: IconName;
  title: string;
  hint: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Rise style={{ paddingVertical: space.lg }}>
      <EmptyState plain art={<Illustration icon={icon} />} {...words}>
        <Button
          icon="line-scan"
          label={t('common.scanReceipt')}
          onPress={() => navigation.navigate('Scan')}
        />
      </EmptyState>
    </Rise>
  );
}
