import { useRef, useState } from 'react';

import { useRequest } from '@/hooks/useRequest';
import { errorCodeOf } from '@/services/errors';
import { haptics } from '@/services/haptics';
import {
  chooseDocuments,
  limitBrokenBy,
  photoDevice,
  takePhoto,
  withPrepared,
  type PickedFile,
  type Tray,
} from '@/services/photos';
import { queueScan, useAppDispatch } from '@/store';

const SOURCES = {
  camera: takePhoto,
  library: photoDevice.chooseFromLibrary,
  documents: chooseDocuments,
};
type Source = keyof typeof SOURCES;

export const receiptsIn = ({ files, grouping }: Tray): PickedFile[][] =>
  grouping === 'together' ? [files] : files.map((file) => [file]);

/** Takes files from the camera or a picker to the queue. A single one goes there at once. */
export function useCapture(onQueued: (receiptIds: string[]) => void, recovered?: Tray) {
  const dispatch = useAppDispatch();
  const [tray, setTray] = useState(recovered);
  const [denied, setDenied] = useState(false);
  const [error, setError] = useState<unknown>();
  const isPicking = useRef(false);

  const { send, busy } = useRequest(async (receipts: PickedFile[][]) => {
    const ids: string[] = [];
    try {
      for (const files of receipts) {
        ids.push(await withPrepared(files, (ready) => dispatch(queueScan(ready))));
        // Should a later one fail, another try must not queue this one again.
        setTray(
          (held) => held && { ...held, files: held.files.filter((file) => !files.includes(file)) },
        );
      }
    } catch (failure) {
      setError(failure);
      // A photo from the camera exists nowhere else, so it is held until there is room for it.
      if (errorCodeOf(failure) === 'storage_full') {
        setTray((held) => held ?? { files: receipts.flat(), grouping: 'together' });
      }
      throw failure;
    }
    onQueued(ids);
  });

  const receive = (picked: PickedFile[] | 'denied') => {
    if (picked === 'denied') return setDenied(true);
    if (picked.length === 0) return;
    setError(picked.map(limitBrokenBy).find(Boolean));
    const files = picked.filter((file) => !limitBrokenBy(file));
    if (files.length === 0) return;
    haptics.tap();
    if (tray) setTray({ ...tray, files: [...tray.files, ...files] });
    else if (picked.length > 1) setTray({ files, grouping: 'apart' });
    else send([files]);
  };

  const pick = (source: Source) => {
    // On iOS a second picker would cut off the first, and the photo taken there would be lost.
    if (busy || isPicking.current) return;
    isPicking.current = photoDevice.tellsOfCancelling;
    photoDevice
      .keepingTray(tray, SOURCES[source])
      .finally(() => (isPicking.current = false))
      .then(receive, setError);
  };

  return {
    tray,
    setTray,
    denied,
    busy,
    error,
    pick,
    sendTray: () => tray && send(receiptsIn(tray)),
  };
}

export type Capture = ReturnType<typeof useCapture>;
