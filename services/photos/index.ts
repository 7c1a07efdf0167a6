export { photoDevice } from './device';
export { chooseDocuments, hasCameraAccess, PDF, takePhoto } from './pickers';
export { withPrepared } from './prepare';
export { limitBrokenBy } from './size';
export { GROUPINGS, traySchema, type Tray } from './tray';
export type { PickedFile } from './types';
