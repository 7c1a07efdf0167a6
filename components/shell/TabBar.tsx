import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { layout, radius, space } from '@/constants/scales';
import { themedStyles, useTheme } from '@/hooks/useTheme';

const ICONS = {
  Home: ['home-variant-outline', 'home-variant'],
  History: ['receipt-text-outline', 'receipt-text'],
  Analytics: ['chart-box-outline', 'chart-box'],
  Compare: ['tag-multiple-outline', 'tag-multiple'],
} as const satisfies Record<string, [idle: IconName, current: IconName]>;
type Tab = keyof typeof ICONS;

const SCAN_SIZE = 56;
const SCAN_RISE = 18;

interface TabBarProps {
  current: string | undefined;
  onOpen: (name: Tab | 'Scan') => void;
}

/** The floating bar: four tabs around the raised Scan button. */
export function TabBar({ current, onOpen }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { page } = useTheme().colors;
  const { bottom } = useSafeAreaInsets();

  const caption = (name: Tab | 'Scan') => (
    <Text
      variant="caption"
      color={name === current ? 'accent' : 'muted'}
      weight={name === current ? 'bold' : 'medium'}
      maxFontSizeMultiplier={1.1}
      style={styles.caption}
    >
      {t(`common.tabs.${name}`)}
    </Text>
  );
  const tab = (name: Tab) => (
    <Touchable
      role="tab"
      aria-selected={name === current}
      label={t(`common.tabs.${name}`)}
      onPress={() => onOpen(name)}
      style={styles.tab}
    >
      <Icon
        name={ICONS[name][name === current ? 1 : 0]}
        color={name === current ? 'accent' : 'muted'}
        size={24}
      />
      {caption(name)}
    </Touchable>
  );

  return (
    <View role="navigation" style={[styles.dock, { paddingBottom: Math.max(bottom, space.gap) }]}>
      <LinearGradient colors={[`${page}00`, page]} locations={[0, 0.6]} style={styles.fade} />
      <View role="tablist" style={styles.bar}>
        {tab('Home')}
        {tab('History')}
        <View style={styles.notch} />
        {tab('Analytics')}
        {tab('Compare')}
      </View>
      <Touchable label={t('common.tabs.Scan')} onPress={() => onOpen('Scan')} style={styles.scan}>
        <View style={styles.disc}>
          <Icon name="line-scan" color="onBrand" size={26} />
        </View>
        {caption('Scan')}
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  dock: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: layout.column,
    alignSelf: 'center',
    paddingHorizontal: space.gap,
    paddingTop: SCAN_RISE,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    height: layout.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.xl,
  },
  caption: { fontSize: 11 },
  notch: { width: SCAN_SIZE + space.sm },
  scan: { position: 'absolute', top: -1, alignSelf: 'center', alignItems: 'center' },
  disc: {
    width: SCAN_SIZE,
    height: SCAN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.paper,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.button,
  },
}));
