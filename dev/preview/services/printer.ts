import type { Printer } from '../../../src/services/device/types';
import { downloadBlob } from './downloadBlob';

const FRAME_TEST_ID = 'print-frame';

/** A frame stays until the next job: removing it would close the browser's print dialog. */
function removePreviousFrame(): void {
  const frame = document.querySelector<HTMLIFrameElement>(`[data-testid="${FRAME_TEST_ID}"]`);
  if (frame) {
    URL.revokeObjectURL(frame.src);
    frame.remove();
  }
}

function printInFrame(jobName: string, source: { src: string } | { srcdoc: string }): void {
  removePreviousFrame();
  const frame = Object.assign(document.createElement('iframe'), source);
  frame.dataset.testid = FRAME_TEST_ID;
  frame.title = jobName;
  frame.hidden = true;
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

export const printer: Printer = {
  async printPdf({ file, jobName, onProgress }) {
    const pdf = await downloadBlob(file, onProgress);
    printInFrame(jobName, { src: URL.createObjectURL(pdf) });
  },

  async printHtml({ html, jobName }) {
    printInFrame(jobName, { srcdoc: html });
  },
};
