import type { Receipt } from '../entities';

/** A scan that is on its way to a result. */
export const isInFlight = ({ state, deleted }: Receipt): boolean =>
  !deleted && (state === 'queued' || state === 'processing');

/** A scan with nothing read or typed yet, so that its photo is all there is of it. */
export const isUnread = (receipt: Receipt): boolean =>
  isInFlight(receipt) || (!receipt.deleted && receipt.state === 'failed');

/** A person made this version. It beats one that only scanning made, whatever their stamps. */
export const isEdited = ({ state, deleted }: Receipt): boolean => deleted || state === 'confirmed';
