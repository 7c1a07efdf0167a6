import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { layout, radius, space } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Rise } from './Rise';
import { Inline } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToastOptions {
  icon?: IconName;
  /** Such as Undo. */
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({ type: 'plain', text1: message, props: options });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showErrorToast = (message: string): void =>
  showToast(message, { icon: 'alert-circle-outline' });

function ToastCard({
  message,
  icon = 'check-circle',
  action,
}: ToastOptions & { message?: string }) {
  const styles = useStyles();
  const act = () => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <Rise style={[styles.place, !action && styles.passive]}>
      <Inline role="status" style={styles.toast}>
        <Icon name={icon} color="inverse" size={20} />
        <Text variant="small" weight="medium" color="inverse" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable label={action.label} onPress={act} style={styles.action}>
            <Text variant="small" weight="bold" color="inverse" style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Inline>
    </Rise>
  );
}

const config: ToastConfig = {
  plain: ({ isVisible, text1, props }) => isVisible && <ToastCard {...props} message={text1} />,
};

/** The library would slide a toast up across the tab bar, where it would take a tap on its way. */
const IN_PLACE = { type: 'timing', duration: 0 } as const;

/** Where toasts appear: above the tab bar, or a screen's footer. */
export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      animationConfig={IN_PLACE}
      position="bottom"
      bottomOffset={bottom + layout.tabBar + space.xxl}
    />
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  place: { maxWidth: layout.column, marginHorizontal: space.md },
  passive: { pointerEvents: 'none' },
  toast: {
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.heading,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: space.gap },
  action: { minHeight: layout.target, justifyContent: 'center', paddingLeft: space.gap },
  link: { textDecorationLine: 'underline' },
}));
