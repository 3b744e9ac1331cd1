import { chooseBrowserFiles } from '../choose-browser-files';
import type { CropArea, PhotoPicker, PickedPhoto } from './types';

function toPickedPhoto(file: Blob): PickedPhoto {
  return { file, previewUri: URL.createObjectURL(file) };
}

async function cropToArea(uri: string, { left, top, right, bottom }: CropArea): Promise<PickedPhoto> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(Math.round((right - left) * width), Math.round((bottom - top) * height));
  canvas.getContext('2d')?.drawImage(bitmap, -Math.floor(left * width), -Math.floor(top * height));
  return toPickedPhoto(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
}

export const browserPhotoPicker: PhotoPicker = {
  cropper: { cropToArea },
  async pick(source, maxCount) {
    const files = await chooseBrowserFiles({
      accept: 'image/*,.heic,.heif',
      ...(source === 'camera' ? { capture: 'environment' } : { multiple: maxCount > 1 }),
    });
    return files.map(toPickedPhoto);
  },
};
