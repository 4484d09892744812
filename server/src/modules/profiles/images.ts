import type { Sharp } from 'sharp';
import type { StoredCertificate } from '../../db/schema/profiles.js';
import { createFieldError } from '../../lib/api-error.js';
import { assertCompleteDocument, detectExtension } from '../../lib/file-content.js';
import type { LocalizedText } from '../../lib/language.js';
import { createTaskQueue } from '../../lib/task-queue.js';
import { MAX_IMAGE_MEGAPIXELS, profileMessages } from './messages.js';
import type { PhotoSize } from './schemas.js';

const IMAGE_EXTENSIONS = ['jpg', 'png', 'webp'];
const MAX_INPUT_PIXELS = MAX_IMAGE_MEGAPIXELS * 1_000_000;
const PHOTO_SIDE_PIXELS = 512;
const THUMBNAIL_SIDE_PIXELS = 160;
const CERTIFICATE_SIDE_PIXELS = 2400;

// Decoding an image of MAX_INPUT_PIXELS can take hundreds of megabytes.
const runImageTask = createTaskQueue({ concurrency: 1, maxPendingCount: 64 });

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
  const jpeg = transform(image.autoOrient().flatten({ background: 'white' })).jpeg({
    mozjpeg: true,
  });
  return runImageTask(() =>
    jpeg.toBuffer().catch(() => {
      throw createFieldError('file', errorMessage);
    }),
  );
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
  if ((await detectExtension(bytes)) === 'pdf') {
    assertCompleteDocument(bytes, 'pdf');
    return { bytes, fileType: 'pdf' };
  }
  const jpegBytes = await reencodeImage(bytes, profileMessages.invalidCertificate, (image) =>
    image.resize(CERTIFICATE_SIDE_PIXELS, CERTIFICATE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    }),
  );
  return { bytes: jpegBytes, fileType: 'jpg' };
}
