export { photoDevice } from './device';
export { chooseDocuments, hasCameraAccess, PDF, recoverPhotos, takePhoto } from './pickers';
export { withPrepared } from './prepare';
export { limitBrokenBy } from './size';
export type { PickedFile } from './types';
