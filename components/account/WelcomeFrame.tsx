import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BasketMark } from '@/components/art/Illustration';
import { Hero, Icon, Rise, Text, Touchable } from '@/components/ui';
import { layout, radius, space } from '@/constants/scales';
import { brand } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useFormat } from '@/hooks/useFormat';
import { usePreferenceChange } from '@/hooks/usePreferenceChange';
import { themedStyles } from '@/hooks/useTheme';
import { LANGUAGE_NAMES } from '@/locales';

const OVERLAP = radius.sheet;
/** The basket's share of the window's height, so that the form fits on a small phone. */
const MARK_SHARE = 0.16;

function OtherLanguage() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const change = usePreferenceChange();
  const locale = useFormat().locale === 'en' ? 'es' : 'en';
  return (
    <Touchable
      label={LANGUAGE_NAMES[locale]}
      onPress={() => change({ locale })}
      style={[styles.language, { top: top + space.gap }]}
    >
      <Icon name="web" color="onBrand" size={18} />
      <Text variant="small" weight="bold" color="onBrand">
        {LANGUAGE_NAMES[locale]}
      </Text>
    </Touchable>
  );
}

/** The basket and the promise on coral, with the form on a card that overlaps them. */
export function WelcomeFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const paddingBottom = useBottomClearance();
  const focused = useIsFocused();
  return (
    <KeyboardAwareScrollView
      role="main"
      bottomOffset={space.xxl}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      {focused && <StatusBar style="light" />}
      <Hero style={[styles.hero, { paddingTop: top + space.xxl }]}>
        <Rise style={styles.promise}>
          <BasketMark size={height * MARK_SHARE} />
          <Text variant="display" color="onBrand" role="heading">
            Capazo
          </Text>
          <Text color="onBrand" align="center">
            {t('account.welcome.tagline')}
          </Text>
        </Rise>
        <OtherLanguage />
      </Hero>
      <View style={[styles.card, { paddingBottom }]}>
        <View style={styles.form}>{children}</View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: OVERLAP + space.lg,
    borderRadius: 0,
  },
  promise: { alignItems: 'center', gap: space.xs, maxWidth: 330 },
  language: {
    position: 'absolute',
    right: space.gap,
    minHeight: layout.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gap,
    borderRadius: radius.pill,
    backgroundColor: brand.shade,
  },
  card: {
    marginTop: -OVERLAP,
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    borderTopLeftRadius: OVERLAP,
    borderTopRightRadius: OVERLAP,
    backgroundColor: colors.page,
  },
  form: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: space.md },
}));
