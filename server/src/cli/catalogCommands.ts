import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { z } from 'zod';
import { createNameSchema, timestampSchema } from '../http/schemas.js';
import { addProduct, attachMaterial } from '../modules/backOffice/catalogService.js';
import { durationTextSchema } from '../modules/booking/bookingSchemas.js';
import { createArgumentParser, parseId, type CommandRunner } from './commandSupport.js';

const parseCode = createArgumentParser(
  z
    .string()
    .toUpperCase()
    .regex(/^[A-Z\d-]{1,20}$/, 'Use up to 20 letters, digits and dashes.'),
);
const parseTitle = createArgumentParser(createNameSchema('Give a title.'));
const parseDuration = createArgumentParser(durationTextSchema);

interface ProductOptions {
  code: string;
  title: string;
  durationMin: number;
  paperBased: boolean;
  trainerResults: boolean;
}

export function addCatalogCommands(program: Command, runCommand: CommandRunner): void {
  program
    .command('add-product')
    .description('add an exam that centers can book')
    .requiredOption('--code <code>', 'unique; starts every voucher code', parseCode)
    .requiredOption('--title <title>', 'shown in the app', parseTitle)
    .requiredOption('--duration-min <minutes>', 'the default duration', parseDuration)
    .option('--no-paper-based', 'the exam has no answer sheets')
    .option('--no-trainer-results', 'trainers never see results')
    .action(({ trainerResults, ...product }: ProductOptions) =>
      runCommand(async ({ db }) => {
        const productId = await addProduct(db, { ...product, allowTrainerResults: trainerResults });
        return `Added ${product.code} with the id ${productId}.`;
      }),
    );

  program
    .command('attach-material')
    .description('attach a PDF for staff to print')
    .argument('<exam-id>', 'an exam that is not closed out', parseId)
    .argument('<pdf-file>')
    .requiredOption('--title <title>', 'shown in the app', parseTitle)
    .option(
      '--available-at <timestamp>',
      'locked until then, such as 2027-03-01T08:00:00Z',
      createArgumentParser(
        timestampSchema,
        'Use a date, time and offset, such as 2027-03-01T08:00:00Z.',
      ),
    )
    .action((examId: string, filePath: string, options: { title: string; availableAt?: Date }) =>
      runCommand(async dependencies => {
        await attachMaterial(dependencies, {
          ...options,
          examId,
          content: await readFile(filePath),
        });
        return `Attached "${options.title}" to exam ${examId}.`;
      }),
    );
}
