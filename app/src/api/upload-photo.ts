import { UNREACHABLE } from '@lca/contract/client';
import { ApiError, errorBodySchema } from '@lca/contract/errors';
import { photoEndpoints } from '@lca/contract/photos';
import type { PickedPhoto } from '../device/photos/types';
import type { Runtime } from './runtime';

const UPLOAD_TIMEOUT_MS = 180_000;

/** Resolves to the photo's URL. Uses XMLHttpRequest because `fetch` reports no upload progress. */
export function uploadPhoto(
  { device, session }: Runtime,
  photo: PickedPhoto,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const { method, path, response } = photoEndpoints.uploadPhoto;
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, device.serverUrl + path);
    request.setRequestHeader('authorization', `Bearer ${session.getState().credentials?.token ?? ''}`);
    request.responseType = 'json';
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onloadend = () => {
      const uploaded = response.safeParse(request.response).data;
      if (uploaded) resolve(uploaded.url);
      else
        reject(new ApiError(request.status, errorBodySchema.safeParse(request.response).data ?? UNREACHABLE));
    };
    const formData = new FormData();
    formData.append('file', photo.file);
    request.send(formData);
  });
}
