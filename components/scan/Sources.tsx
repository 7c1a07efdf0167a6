import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Illustration } from '@/components/art/Illustration';
import { Button, EmptyState, Inline, ListGroup, ListRow, Stack } from '@/components/ui';
import { layout, radius } from '@/constants/scales';
import { openSystemSettings } from '@/services/systemSettings';

import { FramingGuide } from './FramingGuide';
import type { Capture } from './useCapture';

export function CameraDenied() {
  const { t } = useTranslation();
  return (
    <EmptyState
      art={<Illustration icon="camera-off-outline" />}
      title={t('scan.denied.title')}
      hint={t('scan.denied.hint')}
    >
      {openSystemSettings && (
        <Button
          variant="tinted"
          icon="cog-outline"
          label={t('scan.denied.settings')}
          onPress={openSystemSettings}
        />
      )}
    </EmptyState>
  );
}

interface SourcesProps {
  capture: Capture;
  scansLeft: number;
  onEnterByHand: () => void;
}

/** Every way to add a receipt, the camera first. */
export function Sources({ capture, scansLeft, onEnterByHand }: SourcesProps) {
  const { t } = useTranslation();
  const { pick, setTray, denied, busy } = capture;
  return (
    <>
      {denied ? <CameraDenied /> : <FramingGuide scansLeft={scansLeft} />}
      <Stack gap="sm">
        <Button
          icon="camera-outline"
          label={t('scan.takePhoto')}
          busy={busy}
          onPress={() => pick('camera')}
        />
        <Inline align="stretch" wrap>
          <Button
            compact
            variant="secondary"
            icon="image-multiple-outline"
            label={t('scan.library')}
            onPress={() => pick('library')}
            style={styles.source}
          />
          <Button
            compact
            variant="secondary"
            icon="file-document-outline"
            label={t('scan.pdf')}
            onPress={() => pick('documents')}
            style={styles.source}
          />
        </Inline>
      </Stack>
      <ListGroup>
        <ListRow
          icon="script-text-outline"
          title={t('scan.long')}
          subtitle={t('scan.longHint')}
          onPress={() => setTray({ files: [], grouping: 'together' })}
        />
        <ListRow
          icon="pencil-outline"
          title={t('scan.byHand')}
          subtitle={t('scan.byHandHint')}
          onPress={onEnterByHand}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  source: { flexGrow: 1, minHeight: layout.control, borderRadius: radius.lg },
});
