import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import Share from 'react-native-share';
import { hasErrorCode } from '../error-code';
import { BYTE_ORDER_MARK, type Documents } from './types';

export const phoneDocuments: Documents = {
  async pickCsv() {
    // File providers label CSV with many different media types, so the picker does not filter by type.
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? { name: asset.name, file: new File(asset.uri) } : null;
  },
  async saveCsv(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.write(BYTE_ORDER_MARK + text);
    await Share.open({ url: file.uri, type: 'text/csv', failOnCancel: false });
  },
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
  copyText: async (text) => {
    await setStringAsync(text);
  },
  shareLink: async (title, url) => {
    await Share.open({ title, url, failOnCancel: false });
  },
};
