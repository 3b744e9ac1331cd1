import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import { hasErrorCode } from '../error-code';
import type { PhotoPicker, PhotoSource, PickedPhoto } from './types';

const PERMISSION_ERROR_CODES = ['E_NO_LIBRARY_PERMISSION', 'E_NO_CAMERA_PERMISSION'];
const PICKER_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: 3000,
  compressImageMaxHeight: 3000,
  compressImageQuality: 0.9,
} as const;
/** The frame starts in a card's proportions. The result is scaled to fit this size, which on iOS defaults to 200. */
const CROP_OPTIONS = { width: 1430, height: 2000, freeStyleCropEnabled: true };

function toPickedPhoto({ path, mime }: Image): PickedPhoto {
  // React Native's FormData takes a file as `{ uri, type, name }` in place of a Blob.
  return { previewUri: path, file: { uri: path, type: mime, name: 'photo.jpg' } as unknown as Blob };
}

async function openPicker(source: PhotoSource, maxFiles: number): Promise<Image[]> {
  if (source === 'camera') return [await ImagePicker.openCamera(PICKER_OPTIONS)];
  if (maxFiles === 1) return [await ImagePicker.openPicker(PICKER_OPTIONS)];
  return ImagePicker.openPicker({ ...PICKER_OPTIONS, multiple: true, maxFiles });
}

async function openCropScreen(uri: string): Promise<PickedPhoto | null> {
  try {
    return toPickedPhoto(await ImagePicker.openCropper({ ...PICKER_OPTIONS, ...CROP_OPTIONS, path: uri }));
  } catch (error) {
    if (hasErrorCode(error, 'E_PICKER_CANCELLED')) return null;
    throw error;
  }
}

export const phonePhotoPicker: PhotoPicker = {
  cropper: { openScreen: openCropScreen },
  async pick(source, maxCount) {
    try {
      return (await openPicker(source, maxCount)).map(toPickedPhoto);
    } catch (error) {
      if (hasErrorCode(error, 'E_PICKER_CANCELLED')) return [];
      if (PERMISSION_ERROR_CODES.some((code) => hasErrorCode(error, code))) return 'denied';
      throw error;
    }
  },
};
