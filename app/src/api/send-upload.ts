import { UNREACHABLE, UPLOAD_TIMEOUT_MS, type ApiClientOptions } from '@lca/contract/client';
import type { Endpoint, EndpointOutput } from '@lca/contract/endpoint';
import { ApiError, errorBodySchema } from '@lca/contract/errors';

/** The input of an `api.call` that reports its progress. The endpoint's path must have no parameters. */
export interface UploadInput {
  formData: FormData;
  onProgress: (fraction: number) => void;
}

export function isUploadInput(input: unknown): input is UploadInput {
  return typeof input === 'object' && input !== null && 'onProgress' in input;
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export function sendUpload<E extends Endpoint>(
  { serverUrl, token, onStatus }: ApiClientOptions,
  { method, path }: E,
  { formData, onProgress }: UploadInput,
): Promise<EndpointOutput<E>> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, serverUrl + path);
    if (token) request.setRequestHeader('authorization', `Bearer ${token}`);
    request.responseType = 'json';
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onloadend = () => {
      const payload: unknown = request.response;
      // A non-JSON page from a proxy or captive portal counts as no response.
      const status = payload === null ? 0 : request.status;
      onStatus?.(status);
      if (status === 200) resolve(payload as EndpointOutput<E>);
      else reject(new ApiError(status, errorBodySchema.safeParse(payload).data ?? UNREACHABLE));
    };
    request.send(formData);
  });
}
