import type { Receipt } from '@capazo/core/entities';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { USUAL_SHAPE } from '@/components/receipt/PhotoViewer';
import { Icon } from '@/components/ui';
import { radius } from '@/constants/scales';
import { brand } from '@/constants/theme';
import { useReceiptImages } from '@/hooks/useReceiptImages';
import { themedStyles } from '@/hooks/useTheme';

/** A long receipt shows its top, rather than a sliver of the whole. */
const NARROWEST = 1 / 2;

/** Of the page that stands in for a file which cannot be drawn yet. */
const BLANK_PAGE_WIDTH = 160;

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
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(USUAL_SHAPE);
  const widest = uri ? room.width : BLANK_PAGE_WIDTH;
  const width = Math.min(widest, room.height * aspectRatio);

  return (
    <View
      style={[styles.room, { maxHeight: widest / aspectRatio }]}
      onLayout={(event) => setRoom(event.nativeEvent.layout)}
    >
      <View style={[styles.frame, { width, aspectRatio }]}>
        {uri ? (
          <Image
            source={uri}
            accessibilityLabel={t('receipt.photo.title')}
            contentPosition="top"
            cachePolicy="memory"
            onLoad={({ source }) =>
              setAspectRatio(Math.max(NARROWEST, source.width / source.height))
            }
            style={StyleSheet.absoluteFill}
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
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  room: { flexGrow: 1, minHeight: 150, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  beam: { flex: 1, borderBottomWidth: 3, borderColor: brand.coral },
}));
