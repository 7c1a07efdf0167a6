import type { Receipt } from '@capazo/core/entities';
import { useEffect, useState } from 'react';

import {
  loadPictures,
  selectConnection,
  selectPhotos,
  useAppDispatch,
  useAppSelector,
} from '@/store';

export interface ReceiptImages {
  uris: string[];
  /**
   * `none`: entered by hand. `pending`: a file that only the server can draw, not yet sent.
   * `unavailable`: never seen on this device, and it cannot be fetched now.
   */
  status: 'ready' | 'loading' | 'none' | 'pending' | 'unavailable';
}

const NONE: ReceiptImages = { uris: [], status: 'none' };
const LOADING: ReceiptImages = { uris: [], status: 'loading' };
const PENDING: ReceiptImages = { uris: [], status: 'pending' };
const UNAVAILABLE: ReceiptImages = { uris: [], status: 'unavailable' };

/** A receipt's pictures. Once seen they stay on the device; a failed fetch is tried on reconnecting. */
export function useReceiptImages(receipt: Receipt | undefined): ReceiptImages {
  const { id, imageKey } = receipt ?? {};
  const dispatch = useAppDispatch();
  const photos = useAppSelector((state) => (id ? selectPhotos(state, id) : undefined));
  const isOnline = useAppSelector(selectConnection) === 'online';
  const [loaded, setLoaded] = useState<{ id: string; images: ReceiptImages }>();
  const hasPictures = Boolean(imageKey ?? photos?.pictures.length);

  useEffect(() => {
    if (!id || !hasPictures) return;
    let isCurrent = true;
    const show = (uris: string[]) => {
      if (isCurrent)
        setLoaded({ id, images: uris.length > 0 ? { uris, status: 'ready' } : UNAVAILABLE });
    };
    dispatch(loadPictures(id)).then(show, () => show([]));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, hasPictures, isOnline]);

  if (!hasPictures) return photos ? PENDING : NONE;
  return loaded && loaded.id === id ? loaded.images : LOADING;
}
