import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import type { PickedFile } from './types';

export const PDF = 'application/pdf';

export const filesOf = ({ assets }: ImagePicker.ImagePickerResult): PickedFile[] =>
  (assets ?? []).map(({ uri, mimeType, fileSize, width, height }) => ({
    uri,
    mimeType: mimeType ?? 'image/jpeg',
    bytes: fileSize,
    pixels: { width, height },
  }));

export const hasCameraAccess = async (): Promise<boolean> =>
  (await ImagePicker.getCameraPermissionsAsync()).granted;

/** Asks for the camera if need be. Resolves to no files where the user cancels. */
export async function takePhoto(): Promise<PickedFile[] | 'denied'> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  const cameraType = ImagePicker.CameraType.back;
  return filesOf(await ImagePicker.launchCameraAsync({ mediaTypes: 'images', cameraType }));
}

export async function chooseDocuments(): Promise<PickedFile[]> {
  const type = [PDF, 'image/*', 'image/heic'];
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).map(({ uri, mimeType, size }) => ({
    uri,
    mimeType: mimeType ?? '',
    bytes: size,
  }));
}
