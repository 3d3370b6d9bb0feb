import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import {
  createAttendanceFixture,
  createUpdate,
  getAttendance,
  postAttendance,
} from '../../test/attendance.js';
import { createTemporaryPath, runBackOffice } from '../../test/backOffice.js';
import { createTestResult } from '../../test/candidateFactories.js';
import { createTestVoucher, findRow, insertRow } from '../../test/factories.js';
import { clock, dependencies } from '../../test/testServer.js';
import { answerSheetPages, answerSheets, incidentNotes, vouchers } from '../db/schema/index.js';

function createClosedExam(attendance) {
  return createAttendanceFixture({ status: 'closed_out' }, { attendance });
}

describe('correct-attendance', () => {
  async function reportLatePresence() {
    const { proctor, exam, candidate } = await createClosedExam('absent');
    await postAttendance(proctor, exam, [createUpdate(candidate, 'present')]);
    clock.advanceTime(1000);
    return candidate;
  }

  it('changes the stored attendance', async () => {
    const { candidate } = await createClosedExam('absent');

    await runBackOffice('correct-attendance', candidate.id, 'present');

    expect(await getAttendance(candidate)).toBe('present');
  });

  it('is requested by list-pending for a late update', async () => {
    const candidate = await reportLatePresence();

    expect(await runBackOffice('list-pending')).toContain(candidate.id);
  });

  it.each(['present', 'absent'])(
    'removes a late update from the list when set to %s',
    async attendance => {
      const candidate = await reportLatePresence();

      await runBackOffice('correct-attendance', candidate.id, attendance);

      expect(await runBackOffice('list-pending')).not.toContain(candidate.id);
    },
  );

  it('releases the voucher of a non-registered candidate who becomes absent', async () => {
    const fixture = await createClosedExam('present');
    const voucher = await createTestVoucher(fixture, {
      candidateId: fixture.candidate.id,
      state: 'redeemed',
    });

    await runBackOffice('correct-attendance', fixture.candidate.id, 'absent');

    expect((await findRow(vouchers, voucher.id)).state).toBe('not_scheduled');
  });

  it('refuses absence for a candidate with a result', async () => {
    const { candidate } = await createClosedExam('present');
    await createTestResult(candidate);

    await expect(runBackOffice('correct-attendance', candidate.id, 'absent')).rejects.toThrow(
      'has a result',
    );
  });

  it('refuses absence for a candidate with a submitted answer sheet', async () => {
    const { candidate } = await createClosedExam('present');
    await insertRow(answerSheets, { candidateId: candidate.id, status: 'submitted' });

    await expect(runBackOffice('correct-attendance', candidate.id, 'absent')).rejects.toThrow(
      'submitted answer sheet',
    );
  });
});

describe('export-exam', () => {
  async function exportExam(sheetStatus = 'submitted') {
    const { exam, candidate } = await createClosedExam('present');
    const sheet = await insertRow(answerSheets, { candidateId: candidate.id, status: sheetStatus });
    for (const position of [7, 3]) {
      const fileKey = `${sheet.id}/${position}`;
      await dependencies.fileStore.writeFile(fileKey, Buffer.from(`position ${position}`));
      await insertRow(answerSheetPages, {
        answerSheetId: sheet.id,
        position,
        fileKey,
        thumbnailKey: fileKey,
      });
    }
    await insertRow(incidentNotes, {
      examId: exam.id,
      text: 'Fire alarm.',
      recordedByName: 'Priya Nair',
      recordedAt: clock.now(),
    });
    const outputDirectory = createTemporaryPath();
    await runBackOffice('export-exam', exam.id, outputDirectory);
    return {
      exam,
      candidate,
      outputDirectory,
      readOutput: fileName => readFile(path.join(outputDirectory, fileName), 'utf8'),
    };
  }

  it('numbers the pages in their order', async () => {
    const { readOutput } = await exportExam();

    expect(await readOutput('pages/seat-001-page-02.jpg')).toBe('position 7');
  });

  it('leaves out the pages of a draft', async () => {
    const { outputDirectory } = await exportExam('draft');

    expect(await readdir(path.join(outputDirectory, 'pages'))).toEqual([]);
  });

  it('writes the attendance', async () => {
    const { candidate, readOutput } = await exportExam();

    expect(await readOutput('attendance.csv')).toContain(
      `${candidate.id},1,Ana Ruiz,${candidate.email},0,present,`,
    );
  });

  it('writes the incident notes with the closeout', async () => {
    const { readOutput } = await exportExam();

    expect(JSON.parse(await readOutput('closeout.json')).incidentNotes).toMatchObject([
      { text: 'Fire alarm.' },
    ]);
  });

  it('does not overwrite an earlier export', async () => {
    const { exam, outputDirectory } = await exportExam();

    await expect(runBackOffice('export-exam', exam.id, outputDirectory)).rejects.toThrow(
      'already exists',
    );
  });
});
