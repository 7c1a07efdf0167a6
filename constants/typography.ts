import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  Figtree_500Medium,
  Figtree_700Bold,
};

export type Weight = 'regular' | 'medium' | 'bold';
type Family = Record<Weight, keyof typeof fontAssets>;

export const textFonts: Family = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
};

/** DM Sans has no tabular figures. Figtree has, at the same height, so amounts line up. */
export const figureFonts: Family = {
  regular: 'Figtree_500Medium',
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
};

const capitals = { textTransform: 'uppercase', letterSpacing: 0.8 } as const;

export const textVariants = {
  display: { weight: 'bold', fontSize: 38, lineHeight: 46, letterSpacing: -0.5 },
  title: { weight: 'bold', fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  headline: { weight: 'bold', fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  subtitle: { weight: 'bold', fontSize: 20, lineHeight: 26 },
  heading: { weight: 'bold', fontSize: 18, lineHeight: 24 },
  strong: { weight: 'bold', fontSize: 16, lineHeight: 22 },
  body: { weight: 'regular', fontSize: 16, lineHeight: 23 },
  small: { weight: 'regular', fontSize: 14, lineHeight: 20 },
  caption: { weight: 'medium', fontSize: 12, lineHeight: 16 },
  section: { weight: 'bold', fontSize: 14, lineHeight: 18, ...capitals },
  label: { weight: 'bold', fontSize: 12, lineHeight: 16, ...capitals },
} as const satisfies Record<string, TextStyle & { weight: Weight }>;
export type TextVariant = keyof typeof textVariants;
