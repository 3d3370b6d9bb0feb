import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  countStoredFiles,
  createImage,
  createTestSheet,
  PHOTO,
} from '../../../test/answerSheets.js';
import { updateRow } from '../../../test/factories.js';
import { dependencies } from '../../../test/testServer.js';
import { candidates } from '../../db/schema/index.js';
import { StorageError } from '../../storage/fileStore.js';

const MAX_BYTES = 10 * 1024 * 1024;
const LARGE_PHOTO = await createImage(800, 1200).jpeg().toBuffer();
const { fileStore } = dependencies;
const { writeFile } = fileStore;

function createPhotoOfSize(sizeBytes) {
  return Buffer.concat([PHOTO], sizeBytes);
}

/** Rewrites the frame header only, which is faster than encoding that many pixels. */
async function createPhotoWithDimensions(width, height, { progressive = false } = {}) {
  const photo = await createImage().jpeg({ progressive }).toBuffer();
  const frameOffset = photo.indexOf(progressive ? 'ffc2' : 'ffc0', 'hex');
  photo.writeUInt16BE(height, frameOffset + 5);
  photo.writeUInt16BE(width, frameOffset + 7);
  return photo;
}

function arrangeFile(content) {
  return async () => ({ ...(await createTestSheet()), content });
}

const INVALID_UPLOADS = [
  {
    name: 'a 21st page',
    status: 422,
    message: 'at most 20 pages',
    arrange: () => createTestSheet(20),
  },
  {
    name: 'a page over 10 MiB',
    status: 413,
    message: 'The limit is 10 MB',
    arrange: arrangeFile(createPhotoOfSize(MAX_BYTES + 1)),
  },
  {
    name: 'a page over 100 megapixels',
    status: 422,
    message: 'The limit is 100 megapixels',
    arrange: arrangeFile(await createPhotoWithDimensions(10_001, 10_000)),
  },
  {
    name: 'a progressive JPEG over 50 megapixels',
    status: 422,
    message: 'The limit is 50 megapixels',
    arrange: arrangeFile(await createPhotoWithDimensions(5001, 10_000, { progressive: true })),
  },
  {
    name: 'a PDF',
    status: 422,
    message: "isn't a JPEG",
    arrange: arrangeFile(Buffer.from('%PDF-1.7')),
  },
  {
    name: 'an empty file',
    status: 422,
    message: "isn't a JPEG",
    arrange: arrangeFile(Buffer.alloc(0)),
  },
  {
    name: 'an SVG image',
    status: 422,
    message: "isn't a JPEG",
    arrange: arrangeFile(Buffer.from('<svg width="40" height="60"/>')),
  },
  {
    name: 'HEIC bytes named page.jpg',
    status: 422,
    message: 'HEIC',
    arrange: arrangeFile(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')),
  },
  {
    name: 'a JPEG with truncated pixel data',
    status: 422,
    message: 'damaged or incomplete',
    arrange: arrangeFile(LARGE_PHOTO.subarray(0, LARGE_PHOTO.length / 2)),
  },
  {
    name: 'a JPEG with a truncated header',
    status: 422,
    message: 'damaged or incomplete',
    arrange: arrangeFile(PHOTO.subarray(0, 20)),
  },
  {
    name: 'a page for an absent candidate',
    status: 409,
    message: 'marked present',
    async arrange() {
      const fixture = await createTestSheet();
      await updateRow(candidates, fixture.candidate.id, { attendance: 'absent' });
      return fixture;
    },
  },
  {
    name: 'a page after submission',
    status: 409,
    message: 'submitted for marking',
    async arrange() {
      const fixture = await createTestSheet(1);
      await fixture.proctor.post(`${fixture.sheetUrl}/submit`);
      return fixture;
    },
  },
];

it.each(INVALID_UPLOADS)(
  'refuses $name and stores no file',
  async ({ arrange, status, message }) => {
    const { uploadPage, content } = await arrange();
    const fileCount = await countStoredFiles();

    const response = await uploadPage(content);

    expect(response.status).toBe(status);
    expect(response.body.message).toContain(message);
    expect(await countStoredFiles()).toBe(fileCount);
  },
);

it('accepts a page of exactly 10 MiB', async () => {
  const { uploadPage } = await createTestSheet();

  const response = await uploadPage(createPhotoOfSize(MAX_BYTES));

  expect(response.status).toBe(201);
});

it('keeps only 20 of 30 parallel uploads', async () => {
  const { uploadPage, listPages } = await createTestSheet();
  const fileCount = await countStoredFiles();

  await Promise.all(Array.from({ length: 30 }, () => uploadPage()));

  expect(await listPages()).toHaveLength(20);
  expect(await countStoredFiles()).toBe(fileCount + 40);
});

describe('with a client id', () => {
  it('stores one page for parallel retries', async () => {
    const { uploadPage, listPages } = await createTestSheet();
    const fileCount = await countStoredFiles();
    const id = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => uploadPage(PHOTO, { id })),
    );

    expect(responses.map(response => response.body.id)).toEqual(Array(10).fill(id));
    expect(await listPages()).toHaveLength(1);
    expect(await countStoredFiles()).toBe(fileCount + 2);
  });

  it('answers a retry after submission with the stored page', async () => {
    const { proctor, sheetUrl, pages, uploadPage } = await createTestSheet(1);
    await proctor.post(`${sheetUrl}/submit`);

    const response = await uploadPage(PHOTO, { id: pages[0].id });

    expect(response.body).toEqual(pages[0]);
  });

  it("refuses the id of another sheet's page", async () => {
    const { pages } = await createTestSheet(1);
    const { uploadPage } = await createTestSheet();

    const response = await uploadPage(PHOTO, { id: pages[0].id });

    expect(response.body.code).toBe('id_in_use');
  });
});

describe('with an interruption', () => {
  afterEach(() => vi.restoreAllMocks());

  it('leaves no file when the thumbnail cannot be stored', async () => {
    const { uploadPage } = await createTestSheet();
    const fileCount = await countStoredFiles();
    vi.spyOn(fileStore, 'writeFile')
      .mockImplementationOnce(writeFile)
      .mockRejectedValueOnce(new StorageError(new Error('ENOSPC')));

    const response = await uploadPage();

    expect(response.status).toBe(503);
    expect(await countStoredFiles()).toBe(fileCount);
  });

  it('leaves no file when the sheet is submitted during the upload', async () => {
    const { proctor, sheetUrl, uploadPage } = await createTestSheet(1);
    const fileCount = await countStoredFiles();
    vi.spyOn(fileStore, 'writeFile').mockImplementationOnce(async (key, content) => {
      await writeFile(key, content);
      await proctor.post(`${sheetUrl}/submit`);
    });

    const response = await uploadPage();

    expect(response.body.code).toBe('answer_sheet_submitted');
    expect(await countStoredFiles()).toBe(fileCount);
  });

  it('keeps the files when the connection is lost after the commit', async () => {
    const { proctor, uploadPage, listPages } = await createTestSheet();
    const { query } = pg.Client.prototype;
    vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (statement, ...rest) {
      const result = query.call(this, statement, ...rest);
      return statement.text === 'commit'
        ? result.then(() => Promise.reject(new Error('Connection terminated unexpectedly')))
        : result;
    });

    const response = await uploadPage();

    const [page] = await listPages();
    expect(response.status).toBe(503);
    expect((await proctor.get(page.fileUrl)).status).toBe(200);
  });
});
