export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  previewUri: string;
  /** The value to append to a `FormData`. */
  file: Blob;
}

/** The positions of the four edges, as fractions of the photo's width and height. */
export type CropArea = Record<'left' | 'top' | 'right' | 'bottom', number>;

/** A phone has a crop screen, which resolves to null when cancelled. In a browser, the app asks for the area. */
type Cropper =
  | { openScreen: (uri: string) => Promise<PickedPhoto | null> }
  | { cropToArea: (uri: string, area: CropArea) => Promise<PickedPhoto> };

export interface PhotoPicker {
  cropper: Cropper;
  /** Resolves to an empty list when the user cancels. */
  pick: (source: PhotoSource, maxCount: number) => Promise<PickedPhoto[] | 'denied'>;
}
