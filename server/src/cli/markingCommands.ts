import { readFile } from 'node:fs/promises';
import { Argument, Option, type Command } from 'commander';
import { resultKind } from '../db/schema/index.js';
import { correctAttendance } from '../modules/backOffice/attendanceCorrectionService.js';
import { exportExam } from '../modules/backOffice/examExportService.js';
import { importResults } from '../modules/backOffice/resultImportService.js';
import { parseResultsFile, scoreSchema } from '../modules/backOffice/resultsFile.js';
import { formatCount } from '../utils/text.js';
import { createArgumentParser, parseId, type CommandRunner } from './commandSupport.js';

interface ImportOptions {
  kind: 'preliminary' | 'official';
  passMark?: number;
}

export function addMarkingCommands(program: Command, runCommand: CommandRunner): void {
  program
    .command('export-exam')
    .description("write an exam's submitted pages, attendance and closeout to a directory")
    .argument('<exam-id>', 'any exam', parseId)
    .argument('<output-directory>')
    .action((examId: string, outputDirectory: string) =>
      runCommand(async dependencies => {
        const pageCount = await exportExam(dependencies, examId, outputDirectory);
        return `Wrote attendance.csv, closeout.json and ${formatCount(pageCount, 'page')} to ${outputDirectory}.`;
      }),
    );

  program
    .command('import-results')
    .description('publish results from a CSV file')
    .argument('<exam-id>', 'for official results, an exam that is closed out', parseId)
    .argument('<csv-file>', 'columns: candidate_id or email, score; optional: pass_mark, passed')
    .addOption(new Option('--kind <kind>').choices(resultKind.enumValues).makeOptionMandatory())
    .option(
      '--pass-mark <score>',
      'for rows without a pass_mark',
      createArgumentParser(scoreSchema, 'Use a whole number.'),
    )
    .action((examId: string, filePath: string, options: ImportOptions) =>
      runCommand(async dependencies => {
        const rows = parseResultsFile(await readFile(filePath));
        const summary = await importResults(dependencies, { ...options, examId, rows });
        const outcome = summary.isCompleted
          ? 'The exam is completed.'
          : `Present candidates without one: ${summary.missingCount}.`;
        return `Imported ${formatCount(summary.importedCount, `${options.kind} result`)}. ${outcome}`;
      }),
    );

  program
    .command('correct-attendance')
    .description("correct a candidate's attendance after closeout")
    .argument('<candidate-id>', 'from list-pending or attendance.csv', parseId)
    .addArgument(new Argument('<attendance>').choices(['present', 'absent']))
    .action((candidateId: string, attendance: 'present' | 'absent') =>
      runCommand(async dependencies => {
        await correctAttendance(dependencies, candidateId, attendance);
        return `Candidate ${candidateId} is ${attendance}.`;
      }),
    );
}
