import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, radius, space, springs } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { SheetScroll } from './SheetScroll';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** In place of the title row. */
  header?: ReactNode;
  /** Stays in view, above the keyboard, while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

const RISE = 160;

/** The app's one modal. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, header, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Under the sync banner a screen has no inset at its top, but a modal covers the banner too.
  const top = useSafeAreaFrame().y + insets.top;
  const offset = useSharedValue(RISE);
  useEffect(() => offset.set(withSpring(0, springs.sheet)), [offset]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the room kept for that goes behind it.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { marginTop: top + space.xxl, paddingBottom: insets.bottom + space.md },
            rising,
          ]}
        >
          <View style={styles.handle} />
          {header ?? (
            <Inline style={styles.header}>
              <Text variant="subtitle" role="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton
                plain
                icon="close"
                color="muted"
                label={t('common.close')}
                onPress={onClose}
              />
            </Inline>
          )}
          <SheetScroll>{children}</SheetScroll>
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: layout.column,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: space.gap,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  header: { paddingLeft: space.lg, paddingRight: space.gap, paddingTop: space.xs },
  title: { flex: 1 },
  footer: { paddingHorizontal: space.lg, paddingTop: space.gap, paddingBottom: space.sm },
}));
