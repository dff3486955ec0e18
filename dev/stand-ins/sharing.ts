import type { PdfPrinter } from '@/services/reports/pdf-printer';
import type { ShareSheet } from '@/services/sharing/share-sheet';

/** Text is shown in the browser's confirmation box, and a file is downloaded. */
export const previewShareSheet: ShareSheet = {
  shareText: async (text) => (window.confirm(text) ? 'shared' : 'dismissed'),
  async shareFile({ fileName, mimeType, source }) {
    const link = document.createElement('a');
    if ('text' in source) {
      link.href = URL.createObjectURL(new Blob([source.text], { type: mimeType }));
      link.download = fileName;
    } else {
      link.href = source.uri;
      link.download = `${fileName}.html`;
    }
    link.click();
  },
};

/** A page cannot make a PDF, so the file is the HTML that a phone would print. */
export const previewPdfPrinter: PdfPrinter = {
  printToFile: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};
