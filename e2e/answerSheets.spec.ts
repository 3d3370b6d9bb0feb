import {
  choosePhotos,
  getPageTile,
  listPageIds,
  openStartedExam,
  setCameraPermission,
} from './support/answerSheets';
import { expect, test } from './support/test';
import { getButton, getVisibleText, pressButton } from './support/userActions';

const LONG_PRESS_DURATION_MS = 1000;

async function openSheetWithPages(page, pageCount) {
  const [candidate] = await openStartedExam(page, ['Ana Ruiz', 'Ben Cole']);
  await pressButton(page, 'Answer sheets');
  await pressButton(page, /Ana Ruiz.*No pages yet/);
  await choosePhotos(getButton(page, 'Choose from photos'), pageCount);
  await expect(getPageTile(page, pageCount)).toBeVisible();
  return candidate;
}

async function holdPage(page, pageNumber) {
  await getPageTile(page, pageNumber).hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
}

test('offers Settings and uploads from the photo library when the camera is denied', async ({
  page,
}) => {
  const [candidate] = await openStartedExam(page, ['Ana Ruiz']);
  await setCameraPermission(page, 'denied');

  await pressButton(page, 'Answer sheets');
  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await pressButton(page, 'Choose from photos');
  await choosePhotos(page.getByRole('radio', { name: 'Ana Ruiz' }), 2);

  await expect.poll(() => listPageIds(candidate)).toHaveLength(2);
});

test('reorders pages by dragging', async ({ page }) => {
  const candidate = await openSheetWithPages(page, 3);
  const [firstId, secondId, thirdId] = await listPageIds(candidate);

  await holdPage(page, 1);
  const target = await getPageTile(page, 3).boundingBox();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();

  await expect.poll(() => listPageIds(candidate)).toEqual([secondId, thirdId, firstId]);
});

test('scrolls while a page is dragged to the bottom edge', async ({ page }) => {
  await openSheetWithPages(page, 8);

  await holdPage(page, 1);
  await page.mouse.move(100, 760, { steps: 20 });

  await expect(getButton(page, 'Take photo')).toBeInViewport();
});

test('zooms a page on a double tap', async ({ page }) => {
  await openSheetWithPages(page, 1);
  await getPageTile(page, 1).click();
  await expect(getVisibleText(page, 'Page 1 of 1')).toBeVisible();
  const image = page.getByRole('img', { name: 'Page 1' });
  const { width } = await image.boundingBox();

  await page.mouse.dblclick(200, 400, { delay: 30 });

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * width);
});

test('uploads a photo taken offline when the connection returns', async ({ page, context }) => {
  const candidate = await openSheetWithPages(page, 1);
  await context.setOffline(true);
  await choosePhotos(getButton(page, 'Take photo'), 1);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => listPageIds(candidate)).toHaveLength(2);
});

test('submits a sheet and moves on to the next candidate', async ({ page }) => {
  await openSheetWithPages(page, 2);

  await pressButton(page, 'Submit for marking');
  await expect(getVisibleText(page, 'Submit 2 pages for Ana Ruiz?')).toBeVisible();
  await pressButton(page, /^Submit$/);

  await expect(page.getByRole('heading', { name: 'Ben Cole' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Ana Ruiz')).toContainText('Submitted');
});
