import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '@/services/reports/pdf-printer';

export const devicePdfPrinter: PdfPrinter = {
  async printToFile(html, paperSize) {
    // Without `textZoom`, Android applies the system's font scale and overflows the page.
    const { uri } = await printToFileAsync({ html, ...paperSize, textZoom: 100 });
    return uri;
  },
};
