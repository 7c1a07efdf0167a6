import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/scales';
import type { Tone } from '@/constants/theme';

import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBox } from './IconBox';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Rows in one card, with a rule between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** For a screen reader, where the text in view is not enough. */
  label?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  label,
  onPress,
}: ListRowProps) {
  const content = (
    <Inline gap="gap" style={styles.row}>
      {leading ?? (icon && <IconBox icon={icon} tone={tone} />)}
      <Stack grow>
        <Text weight="medium" color={tone === 'danger' ? 'danger' : 'heading'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </Inline>
  );
  if (!onPress) return content;
  return (
    <Touchable label={label ?? null} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0 },
  row: { paddingHorizontal: space.md, paddingVertical: space.gap, minHeight: 64 },
});
