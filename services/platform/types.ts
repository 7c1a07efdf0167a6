import type { Transport } from '../api/types';
import type { Archives } from '../export/types';
import type { PhotoFiles } from '../files/types';
import type { Network } from '../network/types';
import type { Disk } from '../storage/types';
import type { Secrets } from '../tokens/types';

/** All that the store needs of a device. It is handed in, so the same store runs anywhere. */
export interface Platform {
  disk: Disk;
  photoFiles: PhotoFiles;
  secrets: Secrets;
  archives: Archives;
  network: Network;
  transport: Transport;
  defaultServer: string | null;
  now: () => number;
  newId: () => string;
  reportError: (error: unknown) => void;
}
