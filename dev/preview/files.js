// Stands in for the share sheet: a file is downloaded, and a PDF goes to the browser's print dialog.
import { withPaperRule } from '../../mobile/src/device/paper.js';

const PRINT_FRAME = 'print-frame';

const dropPrintFrame = () => document.getElementById(PRINT_FRAME)?.remove();

export const files = {
  async share({ name, bytes, mimeType }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  async sharePdf({ name, html, landscape = false }) {
    // The frame stays until the next report: in some browsers print() returns while its dialog is open.
    dropPrintFrame();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME,
      srcdoc: withPaperRule(html, landscape),
    });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.title = name;
    frame.contentWindow.print();
  },

  clear: async () => dropPrintFrame(),
};
