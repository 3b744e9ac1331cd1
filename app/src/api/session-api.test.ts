import { photoEndpoints } from '@lca/contract/photos';
import { afterEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand';
import { createSessionApi } from './session-api';

afterEach(() => vi.unstubAllGlobals());

async function failUpload(status, response) {
  class FailingRequest {
    upload = {};
    status = status;
    response = response;
    open = vi.fn();
    setRequestHeader = vi.fn();
    send = () => this.onloadend();
  }
  vi.stubGlobal('XMLHttpRequest', FailingRequest);
  const session = createStore(() => ({ credentials: { token: 'token' } }));
  const onUnreachable = vi.fn();
  const api = createSessionApi('', session, onUnreachable);
  const upload = api.call(photoEndpoints.uploadPhoto, { formData: new FormData(), onProgress: vi.fn() });
  await expect(upload).rejects.toMatchObject({ status });
  return { session, onUnreachable };
}

test('an upload answered with 401 signs the user out', async () => {
  const { session } = await failUpload(401, { code: 'unauthorized', message: 'Sign in.' });
  expect(session.getState().credentials).toBeNull();
});

test('an upload without a response starts a connectivity check', async () => {
  const { onUnreachable } = await failUpload(0, null);
  expect(onUnreachable).toHaveBeenCalledOnce();
});
