import { runQuery } from './database';
import { createTestCandidate, createTestCenter, createTestExam } from './factories';
import { pressButton, signIn } from './userActions';

export function setCameraPermission(page, status) {
  return page.evaluate(value => localStorage.setItem('preview.cameraPermission', value), status);
}

/** Signs in as the proctor of a new started exam, where `names` are present, and opens it. */
export async function openStartedExam(page, names) {
  const fixture = await createTestCenter();
  const exam = await createTestExam(fixture, { status: 'started' });
  const candidates = [];
  for (const name of names) {
    candidates.push(await createTestCandidate(exam, name, { attendance: 'present' }));
  }
  await signIn(page, fixture.proctor.email);
  await pressButton(page, /In progress/);
  return candidates;
}

async function drawPhoto(page, pageNumber) {
  const dataUrl = await page.evaluate(text => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 840, height: 1188 });
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = 'gray';
    context.font = '120px sans-serif';
    context.fillText(text, 230, 420);
    return canvas.toDataURL('image/jpeg');
  }, `Part ${pageNumber}`);
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** Clicks `control`, and answers the file chooser that it opens with `photoCount` photos. */
export async function choosePhotos(control, photoCount) {
  const page = control.page();
  const photos = await Promise.all(
    Array.from({ length: photoCount }, (_, index) => drawPhoto(page, index + 1)),
  );
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await fileChooser.setFiles(photos);
}

export function getPageTile(page, pageNumber) {
  return page.getByRole('button', { name: `Page ${pageNumber}`, exact: true });
}

export async function listPageIds(candidate) {
  const rows = await runQuery(
    `select page.id from answer_sheet_pages page
     join answer_sheets sheet on sheet.id = page.answer_sheet_id
     where sheet.candidate_id = $1 order by page.position`,
    [candidate.id],
  );
  return rows.map(row => row.id);
}
