import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { Stack, Text } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { brand } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

const PAPER = `M50 26a6 6 0 0 1 6-6h88a6 6 0 0 1 6 6v170${'l-5 6-5-6'.repeat(10)}Z`;
const CORNERS = [
  'M24 36V16A12 12 0 0 1 36 4h20',
  'M144 4h20a12 12 0 0 1 12 12v20',
  'M176 184v20a12 12 0 0 1-12 12h-20',
  'M56 216H36a12 12 0 0 1-12-12v-20',
].join('');
const PRINT = [38, 28, 44, 32, 40, 24]
  .map((length, row) => `M64 ${72 + row * 14}h${length}M122 ${72 + row * 14}h14`)
  .join('');

/** Shows how a good photo is framed. */
export function FramingGuide({ scansLeft }: { scansLeft: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Stack gap="gap" style={styles.card}>
      <Text variant="label" color="accent" align="center">
        {t('scan.left', { count: scansLeft })}
      </Text>
      <View aria-hidden style={styles.art}>
        <Svg viewBox="0 0 200 220" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path d={PAPER} fill={brand.shade} opacity={0.5} transform="translate(2 3)" />
          <Path d={PAPER} fill={brand.paper} />
          <G fill="none" strokeLinecap="round" strokeWidth={4}>
            <Path d={`M86 52h28${PRINT}`} stroke={brand.print} />
            <Path d="M64 160h72" stroke={brand.print} strokeWidth={1.5} strokeDasharray="3 5" />
            <Path d="M80 39h40M64 176h24M114 176h22" stroke={brand.leather} strokeWidth={6} />
            <Path d={CORNERS} stroke={colors.accent} strokeWidth={5} />
            <Rect x={50} y={97} width={100} height={24} fill={brand.coral} opacity={0.12} />
            <Path d="M36 121h128" stroke={brand.coral} strokeWidth={3} />
          </G>
        </Svg>
      </View>
      <Text variant="small" color="heading" align="center">
        {t('scan.hint')}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.xl,
    backgroundColor: colors.accentTint,
  },
  art: { flexGrow: 1, minHeight: 110, maxHeight: 250 },
}));
