import { UNREACHABLE, UPLOAD_TIMEOUT_MS, type ApiClientOptions } from '@lca/contract/client';
import { ApiError, errorBodySchema } from '@lca/contract/errors';
import { photoEndpoints } from '@lca/contract/photos';

/** Resolves to the photo's URL. Uses XMLHttpRequest because `fetch` reports no upload progress. */
export function uploadPhoto(
  { serverUrl, token, onStatus }: ApiClientOptions,
  file: Blob,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const { method, path, response } = photoEndpoints.uploadPhoto;
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, serverUrl + path);
    if (token) request.setRequestHeader('authorization', `Bearer ${token}`);
    request.responseType = 'json';
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onloadend = () => {
      onStatus?.(request.status);
      const uploaded = response.safeParse(request.response).data;
      if (uploaded) resolve(uploaded.url);
      else
        reject(new ApiError(request.status, errorBodySchema.safeParse(request.response).data ?? UNREACHABLE));
    };
    const formData = new FormData();
    formData.append('file', file);
    request.send(formData);
  });
}
