export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  previewUri: string;
  /** The value to append to a `FormData`. */
  file: Blob;
}

export interface PhotoPicker {
  /** Resolves to an empty list when the user cancels. */
  pick: (source: PhotoSource, maxCount: number) => Promise<PickedPhoto[] | 'denied'>;
}
