import type { Command } from 'commander';
import { notesSchema } from '../http/schemas.js';
import { setExamStatus, setOrderStatus } from '../modules/backOffice/decisionService.js';
import { listPendingWork } from '../modules/backOffice/pendingWorkService.js';
import { createArgumentParser, parseId, type CommandRunner } from './commandSupport.js';
import { formatTable } from './formatTable.js';

const parseReason = createArgumentParser(notesSchema.min(1, 'Give a reason.'));

export function addDecisionCommands(program: Command, runCommand: CommandRunner): void {
  program
    .command('list-pending')
    .description('list exams, orders and late attendance that wait for the back office')
    .action(() =>
      runCommand(async dependencies => {
        const sections = Object.entries(await listPendingWork(dependencies));
        return sections.map(([heading, rows]) => `${heading}\n${formatTable(rows)}`).join('\n\n');
      }),
    );

  program
    .command('approve-exam')
    .description('approve a booking')
    .argument('<exam-id>', 'a pending exam', parseId)
    .action((examId: string) =>
      runCommand(async ({ db }) => {
        await setExamStatus(db, examId, 'approved');
        return `Exam ${examId} is approved.`;
      }),
    );

  program
    .command('reject-exam')
    .description('reject a booking')
    .argument('<exam-id>', 'a pending exam', parseId)
    .requiredOption('--reason <text>', 'shown to the center', parseReason)
    .action((examId: string, { reason }: { reason: string }) =>
      runCommand(async ({ db }) => {
        await setExamStatus(db, examId, 'rejected', reason);
        return `Exam ${examId} is rejected.`;
      }),
    );

  program
    .command('fulfil-order')
    .description('fulfil a voucher order; the server then issues the vouchers')
    .argument('<order-id>', 'a submitted order', parseId)
    .action((orderId: string) =>
      runCommand(async ({ db }) => {
        await setOrderStatus(db, orderId, 'fulfilled');
        return `Order ${orderId} is fulfilled.`;
      }),
    );

  program
    .command('reject-order')
    .description('reject a voucher order')
    .argument('<order-id>', 'a submitted order', parseId)
    .requiredOption('--reason <text>', 'shown to the center', parseReason)
    .action((orderId: string, { reason }: { reason: string }) =>
      runCommand(async ({ db }) => {
        await setOrderStatus(db, orderId, 'rejected', reason);
        return `Order ${orderId} is rejected.`;
      }),
    );
}
