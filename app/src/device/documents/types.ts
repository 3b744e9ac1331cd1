export interface PickedFile {
  name: string;
  /** The value to append to a `FormData`. */
  file: Blob;
}

/** No call rejects because the user cancelled it. */
export interface Documents {
  /** Resolves to null when the user cancels. */
  pickCsv: () => Promise<PickedFile | null>;
  /** A download in a browser; the share sheet on a phone. */
  saveCsv: (fileName: string, text: string) => Promise<void>;
  printHtml: (html: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  /** Null where the platform has no share sheet. */
  shareLink: ((title: string, url: string) => Promise<void>) | null;
}

/** Spreadsheets read a CSV as UTF-8 only when it starts with this. */
export const BYTE_ORDER_MARK = '\uFEFF';
