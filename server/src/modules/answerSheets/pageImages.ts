import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import sharp, { type Metadata } from 'sharp';
import { ValidationError } from '../../http/errors.js';

const MAX_MEGAPIXELS = 100;
/** A progressive JPEG or interlaced PNG is decoded whole, at up to 8 bytes per pixel. */
const MAX_PROGRESSIVE_MEGAPIXELS = 50;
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
async function assertPhotoFormat(filePath: string): Promise<void> {
  const header = await buffer(createReadStream(filePath, { end: SIGNATURE_BYTES - 1 }));
  const signature = header.toString('latin1');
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

function assertPixelCount({ width, height, isProgressive }: Metadata): void {
  const maxMegapixels = isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_MEGAPIXELS;
  if (width * height > maxMegapixels * 1_000_000) {
    throw new ValidationError(
      'image_too_many_pixels',
      `This photo's resolution is too high. The limit is ${maxMegapixels} megapixels for this kind of file.`,
    );
  }
}

/** `photo` is a file's content or its path. */
export async function createPageImages(photo: Buffer | string): Promise<PageImages> {
  // The default, `failOn: 'warning'`, refuses the valid JPEG files of some Android cameras.
  const image = sharp(photo, { failOn: 'error', limitInputPixels: false });
  assertPixelCount(await image.metadata().catch(throwDamagedImageError));

  const page = await image
    .resize(PAGE_EDGE_PIXELS, PAGE_EDGE_PIXELS, RESIZE_OPTIONS)
    // Rotation holds the whole image in memory, so it follows the resize.
    .autoOrient()
    .flatten({ background: 'white' })
    // Optimized coding would hold a second copy.
    .jpeg({ quality: 85, optimizeCoding: false })
    .toBuffer()
    .catch(throwDamagedImageError);
  const thumbnail = await sharp(page)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, RESIZE_OPTIONS)
    .toBuffer();
  return { page, thumbnail };
}

let decodeQueue: Promise<unknown> = Promise.resolve();

/** Decodes one file at a time, so memory use is independent of the upload count. */
export async function decodeUploadedPhoto(filePath: string): Promise<PageImages> {
  await assertPhotoFormat(filePath);
  const images = decodeQueue.then(() => createPageImages(filePath));
  decodeQueue = Promise.allSettled([images]);
  return images;
}
