import { createApiClient, type ApiClient, type ApiClientOptions } from '@lca/contract/client';
import type { Endpoint } from '@lca/contract/endpoint';
import { photoEndpoints } from '@lca/contract/photos';
import type { SessionStore } from './session';
import { uploadPhoto } from './upload-photo';

export interface SessionApi extends ApiClient {
  /** Resolves to the photo's URL. */
  uploadPhoto: (file: Blob, onProgress: (fraction: number) => void) => Promise<string>;
}

/** Sends the current token. Only the server's refusal of that token signs the user out; a network failure never does. */
export function createSessionApi(
  serverUrl: string,
  session: SessionStore,
  onUnreachable: () => void,
): SessionApi {
  function createOptions(endpoint: Endpoint): ApiClientOptions {
    const token = session.getState().credentials?.token;
    function onStatus(status: number): void {
      if (status === 0) onUnreachable();
      const isTokenRefused = status === 401 && endpoint.access !== 'public';
      if (isTokenRefused && session.getState().credentials?.token === token)
        session.setState({ credentials: null });
    }
    return { serverUrl, token, onStatus };
  }

  return {
    call: (endpoint, ...input) => createApiClient(createOptions(endpoint)).call(endpoint, ...input),
    uploadPhoto: (file, onProgress) =>
      uploadPhoto(createOptions(photoEndpoints.uploadPhoto), file, onProgress),
  };
}
