import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { ValidationError } from '../../http/errors.js';

const MAX_MEGAPIXELS = 100;
/** About 350 dpi on the long edge of an A4 page. */
const PAGE_EDGE_PIXELS = 4096;
const THUMBNAIL_EDGE_PIXELS = 640;
const RESIZE_OPTIONS = { fit: 'inside', withoutEnlargement: true } as const;

const SIGNATURE_BYTES = 12;
const PHOTO_SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE_PATTERN = /^.{4}ftyp(hei|hev|mif1|msf1)/s;

// No image is processed twice, so the operation cache would only retain decoded pixels.
sharp.cache(false);

/** Upright JPEG images without metadata. */
export interface PageImages {
  page: Buffer;
  thumbnail: Buffer;
}

/** Runs before sharp, which would also parse SVG and other formats that no camera produces. */
function assertPhotoFormat(photo: Buffer): void {
  const signature = photo.toString('latin1', 0, SIGNATURE_BYTES);
  if (HEIC_SIGNATURE_PATTERN.test(signature)) {
    throw new ValidationError(
      'image_format_unsupported',
      "HEIC photos can't be read. Use a JPEG, PNG or WebP photo.",
    );
  }
  if (!PHOTO_SIGNATURE_PATTERN.test(signature)) {
    throw new ValidationError('not_an_image', "This file isn't a JPEG, PNG or WebP photo.");
  }
}

function throwDamagedImageError(): never {
  throw new ValidationError('image_damaged', 'This photo is damaged or incomplete. Take it again.');
}

export async function createPageImages(photo: Buffer): Promise<PageImages> {
  assertPhotoFormat(photo);
  // The default, `failOn: 'warning'`, refuses the valid JPEG files of some Android cameras.
  const image = sharp(photo, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwDamagedImageError);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ValidationError(
      'image_too_many_pixels',
      `This photo's resolution is too high. The limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }

  const page = await image
    .autoOrient()
    .resize(PAGE_EDGE_PIXELS, PAGE_EDGE_PIXELS, RESIZE_OPTIONS)
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(throwDamagedImageError);
  const thumbnail = await sharp(page)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, RESIZE_OPTIONS)
    .toBuffer();
  return { page, thumbnail };
}

let decodeQueue: Promise<unknown> = Promise.resolve();

/** Reads and decodes one file at a time, so memory use is independent of the upload count. */
export function decodeUploadedPhoto(filePath: string): Promise<PageImages> {
  const images = decodeQueue.then(async () => createPageImages(await readFile(filePath)));
  decodeQueue = Promise.allSettled([images]);
  return images;
}
