import sharp from 'sharp';

import { MAX_UPLOAD_PIXELS, PHOTO_MAX_EDGE, type MediaPurpose } from '@diwan/contract';

import { AppError } from '../../core';

const WEBP_OPTIONS = { quality: 78, effort: 2 };

const RESIZE_RULES = {
  avatar: { fit: 'cover', fullEdge: 512, thumbnailEdge: 160 },
  post: { fit: 'inside', fullEdge: PHOTO_MAX_EDGE, thumbnailEdge: 720 },
  story: { fit: 'inside', fullEdge: PHOTO_MAX_EDGE, thumbnailEdge: 720 },
} as const;

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];

export interface ProcessedPhoto {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
  placeholderColor: string;
}

function rejectUnreadableImage(): never {
  throw new AppError(
    'UNSUPPORTED_IMAGE',
    `The body is not an intact image in one of: ${ACCEPTED_FORMATS.join(', ')}`,
  );
}

/** Reads only the header, so a decompression bomb is refused before it is decoded. */
async function assertAcceptablePhoto(bytes: Uint8Array): Promise<void> {
  if (bytes.length === 0) rejectUnreadableImage();
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadableImage);
  if (!ACCEPTED_FORMATS.includes(format)) rejectUnreadableImage();
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new AppError(
      'IMAGE_TOO_LARGE',
      `The image has ${width * height} pixels; the limit is ${MAX_UPLOAD_PIXELS}`,
    );
  }
}

/** Re-encodes from pixels, which applies the EXIF orientation and drops all metadata. */
export async function processPhoto(
  bytes: Uint8Array,
  purpose: Exclude<MediaPurpose, 'chat'>,
): Promise<ProcessedPhoto> {
  await assertAcceptablePhoto(bytes);
  const { fit, fullEdge, thumbnailEdge } = RESIZE_RULES[purpose];
  const { data: pixels, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(fullEdge, fullEdge, { fit, withoutEnlargement: true })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnreadableImage);

  const { width, height, channels } = info;
  const image = sharp(pixels, { raw: { width, height, channels } });
  const [full, thumbnail, averagePixel] = await Promise.all([
    image.clone().webp(WEBP_OPTIONS).toBuffer(),
    image
      .clone()
      .resize(thumbnailEdge, thumbnailEdge, { fit, withoutEnlargement: true })
      .webp(WEBP_OPTIONS)
      .toBuffer(),
    image.clone().resize(1, 1, { fit: 'fill' }).removeAlpha().raw().toBuffer(),
  ]);
  return { full, thumbnail, width, height, placeholderColor: `#${averagePixel.toString('hex')}` };
}
