import { createApiClient, type ApiClient } from '@lca/contract/client';
import { isUploadInput, sendUpload } from './send-upload';
import type { SessionStore } from './session';

/** Sends the current token. Only the server's refusal of that token signs the user out; a network failure never does. */
export function createSessionApi(
  serverUrl: string,
  session: SessionStore,
  onUnreachable: () => void,
): ApiClient {
  return {
    call(endpoint, ...input) {
      const token = session.getState().credentials?.token;
      function onStatus(status: number): void {
        if (status === 0) onUnreachable();
        const isTokenRefused = status === 401 && endpoint.access !== 'public';
        if (isTokenRefused && session.getState().credentials?.token === token)
          session.setState({ credentials: null });
      }
      const options = { serverUrl, token, onStatus };
      if (isUploadInput(input[0])) return sendUpload(options, endpoint, input[0]);
      return createApiClient(options).call(endpoint, ...input);
    },
  };
}
