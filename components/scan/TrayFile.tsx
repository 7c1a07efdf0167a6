import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconButton, Text } from '@/components/ui';
import { radius, space } from '@/constants/scales';
import { themedStyles } from '@/hooks/useTheme';
import { PDF, type PickedFile } from '@/services/photos';

interface TrayFileProps {
  file: PickedFile;
  title: string;
  onRemove: () => void;
  onMoveUp?: () => void;
}

export function TrayFile({ file, title, onRemove, onMoveUp }: TrayFileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.picture}>
        <Icon name="file-document-outline" color="muted" />
        {file.mimeType !== PDF && (
          <Image
            source={file.uri}
            accessibilityLabel=""
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Text variant="strong" style={styles.title}>
        {title}
      </Text>
      {onMoveUp && (
        <IconButton
          plain
          icon="arrow-up"
          color="muted"
          label={t('scan.tray.moveUp', { title })}
          onPress={onMoveUp}
        />
      )}
      <IconButton
        plain
        icon="close"
        color="muted"
        label={t('scan.tray.remove', { title })}
        onPress={onRemove}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.sm },
  picture: {
    width: 72,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  title: { flex: 1, paddingLeft: space.gap },
}));
