import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import type { ReceiptImages } from '@/hooks/useReceiptImages';
import { themedStyles, useTheme } from '@/hooks/useTheme';

/** A receipt's first picture, or why it cannot be shown. Draws nothing where there is none. */
export function PhotoThumb({ images, onPress }: { images: ReceiptImages; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { status, uris } = images;
  if (status === 'none') return null;

  if (status !== 'ready') {
    return (
      <View style={[styles.thumb, styles.absent]}>
        {status === 'loading' ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
        ) : (
          <>
            <Icon name="cloud-off-outline" color="muted" />
            <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
              {t(`receipt.photo.${status}`)}
            </Text>
          </>
        )}
      </View>
    );
  }
  return (
    <Touchable label={t('receipt.photo.open')} onPress={onPress} style={styles.thumb}>
      <Image
        source={uris[0]}
        accessibilityLabel={t('receipt.photo.title')}
        contentPosition="top"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.lens}>
        <Icon name="magnify-plus-outline" color="onBrand" size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  thumb: {
    width: '30%',
    maxWidth: 120,
    minHeight: 116,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  absent: { alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
  lens: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    padding: space.xs + space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
