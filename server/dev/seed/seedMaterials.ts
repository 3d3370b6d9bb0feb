import { eq, inArray } from 'drizzle-orm';
import { PageSizes, PDFDocument, StandardFonts } from 'pdf-lib';
import type { Dependencies } from '../../src/context.js';
import type { Transaction } from '../../src/db/client.js';
import { examProducts, exams, materials } from '../../src/db/schema/index.js';
import { addMilliseconds, HOUR_MS } from '../../src/utils/time.js';

const PAGE_MARGIN_PT = 56;
const PAPER_RELEASE_OFFSET_MS = -2 * HOUR_MS;

const SEED_MATERIALS = [
  {
    title: 'Question paper',
    fileName: 'question-paper.pdf',
    isTimeLocked: true,
    paragraphs: [
      'Answer every question on the answer sheet. Write your name and seat on each page.',
      '1. Name three groups that a change of plan affects, and say how you would inform each.',
      '2. Explain the difference between a risk and an issue, with one example of each.',
      '3. A supplier misses a deadline. Draft a short message that asks for a new date.',
    ],
  },
  {
    title: 'Proctor instructions',
    fileName: 'proctor-instructions.pdf',
    isTimeLocked: false,
    paragraphs: [
      "1. Check each candidate's ID against the attendance register.",
      '2. Have phones and smart watches switched off and put away.',
      '3. Announce the time left at 15 minutes and at 5 minutes.',
      '4. Collect every paper before anyone leaves, then submit the closeout report.',
    ],
  },
];

async function createPdf(title: string, paragraphs: string[]): Promise<Buffer> {
  const document = await PDFDocument.create();
  const page = document.addPage(PageSizes.A4);
  page.moveTo(PAGE_MARGIN_PT, page.getHeight() - 2 * PAGE_MARGIN_PT);
  page.drawText(title, { font: await document.embedFont(StandardFonts.HelveticaBold), size: 24 });
  page.moveDown(28);
  page.drawText(paragraphs.join('\n'), { size: 11, lineHeight: 32 });
  return Buffer.from(await document.save());
}

/** Attaches the sample PDFs to every exam whose material can be printed. */
export async function seedMaterials(tx: Transaction, { fileStore }: Dependencies): Promise<void> {
  const printableExams = await tx
    .select({ id: exams.id, startAt: exams.startAt, productTitle: examProducts.title })
    .from(exams)
    .innerJoin(examProducts, eq(examProducts.id, exams.productId))
    .where(inArray(exams.status, ['approved', 'started']));

  for (const exam of printableExams) {
    for (const { title, fileName, isTimeLocked, paragraphs } of SEED_MATERIALS) {
      const content = await createPdf(title, [exam.productTitle, ...paragraphs]);
      const fileKey = `materials/${exam.id}/${fileName}`;
      await fileStore.writeFile(fileKey, content);
      await tx.insert(materials).values({
        examId: exam.id,
        title,
        fileUrl: fileKey,
        sizeBytes: content.length,
        availableAt: isTimeLocked ? addMilliseconds(exam.startAt, PAPER_RELEASE_OFFSET_MS) : null,
      });
    }
  }
}
