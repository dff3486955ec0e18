import type { PaperSize } from '@/lib/reports/paper-size';

export interface PdfPrinter {
  /** Returns the URI of a temporary PDF file. */
  printToFile(html: string, paperSize: PaperSize): Promise<string>;
}
