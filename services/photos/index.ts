export { photoDevice } from './device';
export { chooseDocuments, hasCameraAccess, PDF, recoverPhotos, takePhoto } from './pickers';
export { withPrepared } from './prepare';
export { checkLimits } from './size';
export type { PickedFile } from './types';
