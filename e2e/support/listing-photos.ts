import { renderSlabPhoto } from '@lca/dev/samples/slab-art';
import { getButton } from './actions';

export async function createPhotoFile(hue) {
  return { name: `slab-${hue}.jpg`, mimeType: 'image/jpeg', buffer: await renderSlabPhoto(hue) };
}

export async function choosePhotoFiles(page, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose photo').click(),
  ]);
  await chooser.setFiles(files);
}
