import { photoEndpoints } from '@lca/contract/photos';
import { useMemo, useState } from 'react';
import { useRuntime } from '../../api/runtime';
import type { UploadInput } from '../../api/send-upload';
import type { PhotoSource, PickedPhoto } from '../../device/photos/types';
import { showToast } from '../toast';

export interface PhotoUpload {
  key: string;
  /** Absent for a photo that was uploaded earlier. */
  picked?: PickedPhoto;
  /** Set once the upload has succeeded. */
  url?: string;
  progress?: number;
  error?: string;
}

export interface PhotoUploads {
  uploads: PhotoUpload[];
  urls: string[];
  maxCount: number;
  /** False while any upload is running or has failed. Saving must wait for it. */
  isComplete: boolean;
  /** True once the photos differ from `initialUrls`. */
  isDirty: boolean;
  deniedSources: PhotoSource[];
  clearDeniedSources: () => void;
  addPhotos: (source: PhotoSource) => void;
  retryUpload: (upload: PhotoUpload) => void;
  removeUpload: (upload: PhotoUpload) => void;
  moveUpload: (upload: PhotoUpload, toIndex: number) => void;
  /** Uploads `edited` in place of `upload`. Nothing changes if it resolves to null. */
  replacePhoto: (upload: PhotoUpload, edited: Promise<PickedPhoto | null>) => void;
}

function showOpenFailure(): void {
  showToast({ title: "We couldn't open that photo.", color: 'red' });
}

export function usePhotoUploads(maxCount: number, initialUrls: string[] = []): PhotoUploads {
  const runtime = useRuntime();
  const [uploads, setUploads] = useState<PhotoUpload[]>(() => initialUrls.map((url) => ({ key: url, url })));
  const [deniedSources, setDeniedSources] = useState<PhotoSource[]>([]);

  function startUpload({ key, picked }: PhotoUpload): void {
    if (!picked) return;
    const setStatus = (status: Partial<PhotoUpload>): void =>
      setUploads((current) =>
        current.map((upload) => (upload.key === key ? { key, picked, ...status } : upload)),
      );
    setStatus({ progress: 0 });
    const input: UploadInput = {
      formData: new FormData(),
      onProgress: (progress) => setStatus({ progress }),
    };
    input.formData.append('file', picked.file);
    runtime.api.call(photoEndpoints.uploadPhoto, input).then(
      ({ url }) => setStatus({ url }),
      (error: unknown) => setStatus({ error: (error as Error).message }),
    );
  }

  async function pickAndUpload(source: PhotoSource): Promise<void> {
    const freeCount = maxCount - uploads.length;
    const photos = await runtime.device.photos.pick(source, freeCount);
    if (photos === 'denied') {
      setDeniedSources((current) => [...current, source]);
      return;
    }
    if (photos.length > freeCount) showToast({ title: `You can add up to ${maxCount} photos.` });
    const added = photos.slice(0, freeCount).map((picked) => ({ key: runtime.device.createId(), picked }));
    setUploads((current) => [...current, ...added]);
    added.forEach(startUpload);
  }

  function moveUpload({ key }: PhotoUpload, toIndex: number): void {
    setUploads((current) => {
      const moved = current.filter((upload) => upload.key === key);
      const others = current.filter((upload) => upload.key !== key);
      return [...others.slice(0, toIndex), ...moved, ...others.slice(toIndex)];
    });
  }

  function replacePhoto({ key }: PhotoUpload, edited: Promise<PickedPhoto | null>): void {
    edited.then((picked) => {
      if (picked) startUpload({ key, picked });
    }, showOpenFailure);
  }

  const urls = useMemo(() => uploads.flatMap(({ url }) => url ?? []), [uploads]);
  return {
    uploads,
    urls,
    maxCount,
    isComplete: urls.length === uploads.length,
    isDirty:
      uploads.length !== initialUrls.length || uploads.some(({ url }, index) => url !== initialUrls[index]),
    deniedSources,
    clearDeniedSources: () => setDeniedSources([]),
    addPhotos: (source) => void pickAndUpload(source).catch(showOpenFailure),
    moveUpload,
    replacePhoto,
    retryUpload: startUpload,
    removeUpload: ({ key }) => setUploads((current) => current.filter((upload) => upload.key !== key)),
  };
}
