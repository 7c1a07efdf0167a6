import type { Receipt } from '@capazo/core/entities';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { brand } from '@/constants/theme';
import { useReceiptImages } from '@/hooks/useReceiptImages';
import { themedStyles } from '@/hooks/useTheme';

const BEAM = [`${brand.coral}00`, `${brand.coral}00`, `${brand.coral}59`] as const;

const motion = css.create({
  sweep: {
    animationName: css.keyframes({
      from: { transform: [{ translateY: '-100%' }] },
      to: { transform: [{ translateY: '0%' }] },
    }),
    animationDuration: 1600,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

/** The photo of a scan, with a beam passing over it while it is worked on. */
export function ScanPicture({ receipt, working }: { receipt: Receipt; working: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const still = useReducedMotion();
  const [uri] = useReceiptImages(receipt).uris;
  const [undrawable, setUndrawable] = useState<string>();
  return (
    <View style={styles.frame}>
      {uri && uri !== undrawable ? (
        <Image
          source={uri}
          accessibilityLabel={t('receipt.photo.title')}
          contentFit="contain"
          cachePolicy="memory"
          onError={() => setUndrawable(uri)}
          style={styles.photo}
        />
      ) : (
        <Icon name="file-document-outline" color="outline" size={64} />
      )}
      {working && !still && (
        <Animated.View style={[StyleSheet.absoluteFill, motion.sweep]}>
          <LinearGradient colors={BEAM} style={styles.beam} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 150,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  photo: { position: 'absolute', inset: space.gap },
  beam: { flex: 1, borderBottomWidth: 3, borderColor: brand.coral },
}));
