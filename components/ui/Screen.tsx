import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, space } from '@/constants/scales';
import { useBottomClearance, useIsInTabs } from '@/hooks/useBottomClearance';
import { useGoBack } from '@/hooks/useGoBack';
import { useTheme } from '@/hooks/useTheme';

import { Divider } from './Card';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** A small line above a tab's title. */
  eyebrow?: string;
  /** IconButtons at the right of the title. */
  actions?: ReactNode;
}

interface ScreenProps extends HeaderProps {
  /** Stays at the foot while the rest scrolls. */
  footer?: ReactNode;
  /** False for a screen whose own list scrolls; pad that list's end by `useBottomClearance`. */
  scroll?: boolean;
  children: ReactNode;
}

function TabHeader({ title, eyebrow, actions }: HeaderProps) {
  return (
    <Inline style={[styles.column, styles.header, styles.tabHeader]}>
      <Stack grow>
        {!!eyebrow && (
          <Text variant="small" weight="medium" color="muted">
            {eyebrow}
          </Text>
        )}
        <Text variant={eyebrow ? 'headline' : 'title'} role="heading">
          {title}
        </Text>
      </Stack>
      {actions}
    </Inline>
  );
}

function PushedHeader({ title, actions }: HeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Inline style={[styles.column, styles.header]}>
      <Inline style={styles.side}>
        <IconButton icon="chevron-left" label={t('common.back')} onPress={goBack} />
      </Inline>
      <Text variant="heading" role="heading" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Inline justify="flex-end" style={styles.side}>
        {actions || <View style={styles.counterweight} />}
      </Inline>
    </Inline>
  );
}

/** A screen's frame: a large title in a tab, else a back button; a centred, keyboard-aware column. */
export function Screen({ footer, scroll = true, children, ...header }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const Header = useIsInTabs() ? TabHeader : PushedHeader;
  return (
    <Stack grow role="main" style={{ paddingTop: insets.top, backgroundColor: colors.page }}>
      <Header {...header} />
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={space.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: footer ? space.lg : clearance },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Stack grow style={styles.column}>
          {children}
        </Stack>
      )}
      {footer && (
        <View style={{ paddingBottom: insets.bottom, backgroundColor: colors.card }}>
          <Divider />
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: layout.column, alignSelf: 'center' },
  header: { paddingHorizontal: space.md, paddingVertical: space.sm },
  tabHeader: { paddingTop: space.md, minHeight: 68 },
  side: { flexGrow: 1 },
  counterweight: { width: layout.target },
  title: { flexShrink: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingTop: space.sm, gap: space.md },
  footer: { paddingHorizontal: space.md, paddingVertical: space.gap, gap: space.sm },
});
