import { defaultServer, transport } from '../api/transport';
import { reportError } from '../crashReports';
import { archives } from '../export';
import { photoFiles } from '../files';
import { newId } from '../ids';
import { network } from '../network';
import { disk } from '../storage';
import { secrets } from '../tokens';
import type { Platform } from './types';

export const platform: Platform = {
  disk,
  photoFiles,
  secrets,
  archives,
  network,
  transport,
  defaultServer,
  now: () => Date.now(),
  newId,
  reportError,
};
