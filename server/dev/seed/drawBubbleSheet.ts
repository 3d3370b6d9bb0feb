import { createHash } from 'node:crypto';
import sharp from 'sharp';

const ROW_COUNT = 10;
const OPTION_INDEXES = [0, 1, 2, 3];

function drawQuestion(questionIndex: number, selectedIndex: number): string {
  const left = questionIndex < ROW_COUNT ? 28 : 122;
  const top = 72 + (questionIndex % ROW_COUNT) * 21;
  return OPTION_INDEXES.map(optionIndex => {
    const fill = optionIndex === selectedIndex ? '#34343f' : 'none';
    return `<circle cx="${left + optionIndex * 20}" cy="${top}" r="5.5" fill="${fill}"/>`;
  }).join('');
}

/** Draws a filled-in A4 page as a JPEG. The answers depend only on `pageNumber`. */
export function drawBubbleSheet(pageNumber: number): Promise<Buffer> {
  const answerBytes = createHash('sha256').update(String(pageNumber)).digest();
  const questions = Array.from(answerBytes.subarray(0, 2 * ROW_COUNT), (byte, index) =>
    drawQuestion(index, byte % OPTION_INDEXES.length),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="840" height="1188" viewBox="0 0 210 297">
    <rect width="210" height="297" fill="white"/>
    <rect x="62" y="34" width="86" height="6" rx="3" fill="#34343f"/>
    <rect x="76" y="46" width="58" height="4" rx="2" fill="#c4c4cc"/>
    <g stroke="#85858f" stroke-width="0.9">${questions.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
