import { chooseBrowserFiles } from '../choose-browser-files';
import type { PhotoPicker } from './types';

export const browserPhotoPicker: PhotoPicker = {
  async pick(source, maxCount) {
    const files = await chooseBrowserFiles({
      accept: 'image/*,.heic,.heif',
      ...(source === 'camera' ? { capture: 'environment' } : { multiple: maxCount > 1 }),
    });
    return files.map((file) => ({ file, previewUri: URL.createObjectURL(file) }));
  },
};
