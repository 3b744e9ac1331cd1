import { useRuntime } from '../api/runtime';
import { showErrorToast, showToast } from './toast';

/** Returns a function that opens the share sheet for a screen's `path`, or copies its link where there is no such sheet. */
export function useShareLink(title: string, path: string): () => void {
  const { serverUrl, documents } = useRuntime().device;
  const url = serverUrl + path;
  return () => {
    if (documents.shareLink) documents.shareLink(title, url).catch(showErrorToast);
    else documents.copyText(url).then(() => showToast({ title: 'Link copied' }), showErrorToast);
  };
}
