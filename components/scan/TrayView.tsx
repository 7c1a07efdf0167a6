import { LIMITS } from '@capazo/core/entities';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Segments, Stack, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { GROUPINGS, photoDevice, type PickedFile, type Tray } from '@/services/photos';

import { CameraDenied } from './Sources';
import { TrayFile } from './TrayFile';
import { receiptsIn, type Capture } from './useCapture';

interface TrayProps {
  tray: Tray;
  capture: Capture;
}

/** How many more files fit. Separate receipts have no such limit. */
const roomIn = ({ files, grouping }: Tray) =>
  grouping === 'together' ? LIMITS.photosPerReceipt - files.length : Infinity;

/** Several files, to be read as one long receipt or as one receipt each. */
export function TrayView({ tray, capture }: TrayProps) {
  const { t } = useTranslation();
  const { files, grouping } = tray;
  const change = (part: Partial<Tray>) => !capture.busy && capture.setTray({ ...tray, ...part });
  const without = (file: PickedFile) => files.filter((other) => other !== file);

  const remove = (file: PickedFile) => {
    if (capture.busy) return;
    change({ files: without(file) });
    photoDevice.release(file);
  };
  const moveTo = (file: PickedFile, place: number) => {
    const others = without(file);
    change({ files: [...others.slice(0, place), file, ...others.slice(place)] });
  };

  return (
    <>
      <Segments
        label={t('scan.tray.grouping')}
        options={GROUPINGS.map((value) => ({ value, label: t(`scan.tray.${value}`) }))}
        value={grouping}
        onChange={(chosen) => change({ grouping: chosen })}
      />
      <Text variant="small" align="center">
        {t(`scan.tray.${grouping}Hint`)}
      </Text>
      <Stack gap="sm">
        {files.map((file, place) => (
          <TrayFile
            key={file.uri}
            file={file}
            title={t(`scan.tray.${grouping}File`, { number: place + 1 })}
            onRemove={() => remove(file)}
            onMoveUp={
              grouping === 'together' && place > 0 ? () => moveTo(file, place - 1) : undefined
            }
          />
        ))}
        {roomIn(tray) > 0 && (
          <>
            <Button
              variant={files.length > 0 ? 'tinted' : 'primary'}
              icon="camera-plus-outline"
              label={t(files.length > 0 ? 'scan.tray.addPhoto' : 'scan.takePhoto')}
              onPress={() => capture.pick('camera')}
            />
            <Button
              variant="secondary"
              icon="image-multiple-outline"
              label={t('scan.library')}
              onPress={() => capture.pick('library')}
            />
          </>
        )}
      </Stack>
      {capture.denied && <CameraDenied />}
    </>
  );
}

export function TrayFooter({ tray, capture, scansLeft }: TrayProps & { scansLeft: number }) {
  const { t } = useTranslation();
  const { codeText } = useMessages();
  const count = receiptsIn(tray).length;
  const room = roomIn(tray);
  return (
    <>
      {room <= 0 && (
        <Notice tone={room < 0 ? 'danger' : 'info'} message={codeText('too_many_photos')} />
      )}
      {count > scansLeft && !capture.busy && (
        <Notice tone="warning" message={t('scan.tray.overLimit', { count: count - scansLeft })} />
      )}
      <Button
        label={t('scan.tray.read', { count })}
        busy={capture.busy}
        disabled={room < 0}
        onPress={capture.sendTray}
      />
    </>
  );
}
