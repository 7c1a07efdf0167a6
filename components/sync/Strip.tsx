import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Inline, Stack, Text, type IconName } from '@/components/ui';
import { layout, space } from '@/constants/scales';
import type { Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

export interface Placed {
  /** The top strip reaches up behind the status bar. */
  isTop: boolean;
}

interface StripProps extends Placed {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  /** At the right-hand end. */
  children?: ReactNode;
}

/** One line of news across the top of the app. */
export function Strip({ isTop, tone, icon, title, detail, children }: StripProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <View style={{ paddingTop: isTop ? insets.top : 0, backgroundColor: colors[`${tone}Tint`] }}>
      <Inline gap="gap" style={styles.row}>
        <Icon name={icon} color={tone} size={20} />
        <Stack grow accessible role="status" style={styles.words}>
          <Text variant="small" weight="bold" color={tone}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" color={tone}>
              {detail}
            </Text>
          )}
        </Stack>
        {children}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: layout.column, alignSelf: 'center', paddingHorizontal: space.md },
  words: { paddingVertical: space.sm },
});
