import type { Sharp } from 'sharp';
import type { StoredCertificate } from '../../db/schema/profiles.js';
import { createFieldError } from '../../lib/api-error.js';
import type { LocalizedText } from '../../lib/language.js';
import { profileMessages } from './messages.js';
import type { PhotoSize } from './schemas.js';

const IMAGE_EXTENSIONS = ['jpg', 'png', 'webp'];
const MAX_INPUT_PIXELS = 65_000_000;
const PHOTO_SIDE_PIXELS = 512;
const THUMBNAIL_SIDE_PIXELS = 160;
const CERTIFICATE_SIDE_PIXELS = 2400;

async function detectExtension(bytes: Buffer): Promise<string> {
  const { fileTypeFromBuffer } = await import('file-type');
  // file-type throws on some truncated files, which are as unusable as unknown ones.
  const fileType = await fileTypeFromBuffer(bytes).catch(() => undefined);
  return fileType?.ext ?? '';
}

/** sharp writes no metadata, so the result has lost the EXIF location. */
async function reencodeImage(
  bytes: Buffer,
  errorMessage: LocalizedText,
  transform: (image: Sharp) => Sharp,
): Promise<Buffer> {
  if (!IMAGE_EXTENSIONS.includes(await detectExtension(bytes))) {
    throw createFieldError('file', errorMessage);
  }
  const { default: sharp } = await import('sharp');
  // Many phone cameras write JPEGs that decode correctly but raise warnings.
  const image = sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' });
  try {
    return await transform(image.autoOrient().flatten({ background: 'white' }))
      .jpeg({ mozjpeg: true })
      .toBuffer();
  } catch {
    throw createFieldError('file', errorMessage);
  }
}

function cropToSquare(bytes: Buffer, sidePixels: number): Promise<Buffer> {
  return reencodeImage(bytes, profileMessages.invalidPhoto, (image) =>
    image.resize(sidePixels, sidePixels),
  );
}

export async function encodePhoto(bytes: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const full = await cropToSquare(bytes, PHOTO_SIDE_PIXELS);
  return { full, thumbnail: await cropToSquare(full, THUMBNAIL_SIDE_PIXELS) };
}

/** A PDF is kept byte for byte, because it may carry the council's digital signature. */
export async function encodeCertificate(
  bytes: Buffer,
): Promise<{ bytes: Buffer; fileType: StoredCertificate['fileType'] }> {
  if ((await detectExtension(bytes)) === 'pdf') return { bytes, fileType: 'pdf' };
  const jpegBytes = await reencodeImage(bytes, profileMessages.invalidCertificate, (image) =>
    image.resize(CERTIFICATE_SIDE_PIXELS, CERTIFICATE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    }),
  );
  return { bytes: jpegBytes, fileType: 'jpg' };
}
