import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton, Inline, type IconName } from '@/components/ui';
import { layout, radius, space } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';

import { useZoom } from './useZoom';

const ZOOM_STEP = 1.6;

/** Width over height, until a picture has loaded. */
export const USUAL_SHAPE = 3 / 4;

function Page({ uri, degrees }: { uri: string; degrees: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(USUAL_SHAPE);
  const isSideways = degrees % 180 !== 0;
  return (
    <View style={[styles.page, { aspectRatio: isSideways ? 1 / aspectRatio : aspectRatio }]}>
      <Image
        source={uri}
        accessibilityLabel={t('receipt.photo.title')}
        allowDownscaling={false}
        cachePolicy="none"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={{
          position: 'absolute',
          width: `${isSideways ? aspectRatio * 100 : 100}%`,
          aspectRatio,
          transform: [{ rotate: `${degrees}deg` }],
        }}
      />
    </View>
  );
}

const tool = (icon: IconName, label: string, onPress: () => void) => (
  <IconButton plain color="onBrand" icon={icon} label={label} onPress={onPress} />
);

/** A receipt's pictures one under another, to pinch, drag and turn. */
export function PhotoViewer({ uris, onExpand }: { uris: string[]; onExpand?: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { gesture, contentStyle, zoomBy, onFrameLayout, onContentLayout } = useZoom();
  const [degrees, setDegrees] = useState(0);
  return (
    <View style={styles.frame} onLayout={onFrameLayout}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <Animated.View style={[styles.pages, contentStyle]} onLayout={onContentLayout}>
            {uris.map((uri) => (
              <Page key={uri} uri={uri} degrees={degrees} />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <Inline gap="xxs" style={styles.buttons}>
        {tool('minus', t('receipt.photo.zoomOut'), () => zoomBy(1 / ZOOM_STEP))}
        {tool('plus', t('receipt.photo.zoomIn'), () => zoomBy(ZOOM_STEP))}
        {tool('rotate-right', t('receipt.photo.turn'), () => setDegrees(degrees + 90))}
        {onExpand && tool('arrow-expand', t('receipt.photo.fullScreen'), onExpand)}
      </Inline>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.viewer,
  },
  touchArea: { flex: 1 },
  pages: {
    position: 'absolute',
    width: '100%',
    // The end of the receipt can be dragged clear of the buttons.
    paddingBottom: layout.target + space.md,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  page: { width: '100%', alignItems: 'center', justifyContent: 'center' },
  // Amounts are printed on the right, so the buttons keep to the left.
  buttons: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.viewer,
  },
}));
