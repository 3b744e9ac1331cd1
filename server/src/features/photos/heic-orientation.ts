import sharp from 'sharp';

const UPRIGHT = 1;
const MAX_ORIENTATION = 8;
const ORIENTATION_TAG = 0x0112;
const IFD_ENTRY_BYTES = 12;
const EXIF_PREFIX = 'Exif\0\0';
/** The headers of HEIF's rotation and mirror properties: a box size of 9, then the box type. */
const TRANSFORM_BOX_HEADERS = ['\0\0\0\x09irot', '\0\0\0\x09imir'];

/** sharp reports no EXIF orientation for a HEIC. Throws a `RangeError` when `exif` is truncated. */
function parseOrientation(exif: Buffer): number {
  const tiff = exif.indexOf(EXIF_PREFIX) === 0 ? exif.subarray(EXIF_PREFIX.length) : exif;
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = tiff.indexOf('II') === 0;
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * IFD_ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG)
      return view.getUint16(entryOffset + 8, isLittleEndian);
  }
  return UPRIGHT;
}

/**
 * The EXIF orientation that remains to be applied after decoding. The decoder applies HEIF's own transforms,
 * which an iPhone repeats in EXIF, so EXIF counts only in a file without them.
 */
export async function readPendingOrientation(heic: Buffer): Promise<number> {
  const { exif } = await sharp(heic).metadata();
  if (!exif || TRANSFORM_BOX_HEADERS.some((header) => heic.includes(header))) return UPRIGHT;
  try {
    const orientation = parseOrientation(exif);
    return orientation >= UPRIGHT && orientation <= MAX_ORIENTATION ? orientation : UPRIGHT;
  } catch {
    // Corrupt metadata does not make the pixels unusable.
    return UPRIGHT;
  }
}
