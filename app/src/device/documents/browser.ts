import { setStringAsync } from 'expo-clipboard';
import { chooseBrowserFiles } from '../choose-browser-files';
import { BYTE_ORDER_MARK, type Documents } from './types';

async function shareLink(title: string, url: string): Promise<void> {
  try {
    await navigator.share({ title, url });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
}

export const browserDocuments: Documents = {
  async pickCsv() {
    const [file] = await chooseBrowserFiles({ accept: '.csv,.tsv,.txt,text/csv' });
    return file ? { name: file.name, file } : null;
  },
  saveCsv(fileName, text) {
    const href = URL.createObjectURL(new Blob([BYTE_ORDER_MARK, text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },
  printHtml(html) {
    document.getElementById('print-frame')?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: 'print-frame',
      title: 'Print',
      srcdoc: html,
      hidden: true,
    });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    return new Promise((resolve) => {
      frame.addEventListener('load', () => resolve(frame.contentWindow?.print()));
      document.body.append(frame);
    });
  },
  copyText: async (text) => {
    await setStringAsync(text);
  },
  shareLink: 'share' in navigator ? shareLink : null,
};
