import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space } from '@/constants/scales';
import { brand } from '@/constants/theme';

/** The coral card that carries a screen's main figure. Text on it takes the colour `onBrand`. */
export function Hero({ children, style }: Pick<ViewProps, 'children' | 'style'>) {
  return (
    <LinearGradient
      colors={brand.gradient}
      start={{ x: 1, y: -0.4 }}
      end={{ x: 0.1, y: 1 }}
      style={[styles.hero, style]}
    >
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View style={[styles.circle, styles.upper]} />
        <View style={[styles.circle, styles.lower]} />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.lg, gap: space.sm, borderRadius: radius.xl, overflow: 'hidden' },
  // Clipped apart from the content, which a browser could otherwise scroll after the circles.
  backdrop: { overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radius.pill, backgroundColor: brand.veil },
  upper: { width: 170, height: 170, top: -60, right: -45 },
  lower: { width: 110, height: 110, bottom: -55, left: -35, opacity: 0.5 },
});
