/** Above the 200 megapixels of the largest phone cameras. */
export const MAX_INPUT_PIXELS = 210_000_000;
/** A HEIC is decoded whole into memory; phones save them at up to 48 megapixels. */
export const MAX_HEIC_PIXELS = 70_000_000;
export const FULL_SIZE_PIXELS = 2000;
export const GRID_SIZE_PIXELS = 560;
