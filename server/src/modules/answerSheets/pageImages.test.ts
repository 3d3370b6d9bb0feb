import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createImage, createTestSheet } from '../../../test/answerSheets.js';

/** Uploads `image` and returns the image that the server then serves at `urlName`. */
async function storeImage(image, urlName = 'fileUrl') {
  const { proctor, uploadPage } = await createTestSheet();
  const { body: page } = await uploadPage(await image.toBuffer());
  return sharp((await proctor.get(page[urlName])).body);
}

async function getTopLeftBrightness(image) {
  return (await image.greyscale().raw().toBuffer())[0];
}

it.each([
  [1, 0],
  [3, 180],
  [6, 270],
  [8, 90],
])('stores a photo with EXIF orientation %i upright', async (orientation, sensorAngle) => {
  const marker = await createImage(16, 16, 'black').png().toBuffer();
  const uprightPhoto = await createImage(40, 60)
    .composite([{ input: marker, left: 0, top: 0 }])
    .png()
    .toBuffer();

  const image = await storeImage(
    sharp(uprightPhoto).rotate(sensorAngle).withMetadata({ orientation }).jpeg(),
  );

  expect(await image.metadata()).toMatchObject({ width: 40, height: 60 });
  expect(await getTopLeftBrightness(image)).toBeLessThan(20);
});

it('removes location metadata', async () => {
  const location = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' };

  const image = await storeImage(createImage().withExif({ IFD3: location }).jpeg());

  expect((await image.metadata()).exif).toBeUndefined();
});

it.each(['png', 'webp'])('converts a %s photo to JPEG', async format => {
  const image = await storeImage(createImage().toFormat(format));

  expect((await image.metadata()).format).toBe('jpeg');
});

it('makes a transparent background white', async () => {
  const image = await storeImage(createImage(40, 60, 'transparent').png());

  expect(await getTopLeftBrightness(image)).toBe(255);
});

it.each([
  ['fileUrl', 4096],
  ['thumbnailUrl', 640],
])('limits the image at %s to %i pixels', async (urlName, expectedHeight) => {
  const image = await storeImage(createImage(100, 5000).jpeg(), urlName);

  expect((await image.metadata()).height).toBe(expectedHeight);
});
