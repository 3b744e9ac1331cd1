import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import type { PhotoPicker, PhotoSource, PickedPhoto } from './types';

const PERMISSION_ERROR_CODES = ['E_NO_LIBRARY_PERMISSION', 'E_NO_CAMERA_PERMISSION'];
const PICKER_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: 3000,
  compressImageMaxHeight: 3000,
  compressImageQuality: 0.9,
} as const;

function toPickedPhoto({ path, mime }: Image): PickedPhoto {
  // React Native's FormData takes a file as `{ uri, type, name }` in place of a Blob.
  return { previewUri: path, file: { uri: path, type: mime, name: 'photo.jpg' } as unknown as Blob };
}

async function openPicker(source: PhotoSource, maxFiles: number): Promise<Image[]> {
  if (source === 'camera') return [await ImagePicker.openCamera(PICKER_OPTIONS)];
  if (maxFiles === 1) return [await ImagePicker.openPicker(PICKER_OPTIONS)];
  return ImagePicker.openPicker({ ...PICKER_OPTIONS, multiple: true, maxFiles });
}

export const phonePhotoPicker: PhotoPicker = {
  async pick(source, maxCount) {
    try {
      return (await openPicker(source, maxCount)).map(toPickedPhoto);
    } catch (error) {
      const code = error instanceof Error && 'code' in error ? String(error.code) : '';
      if (code === 'E_PICKER_CANCELLED') return [];
      if (PERMISSION_ERROR_CODES.includes(code)) return 'denied';
      throw error;
    }
  },
};
