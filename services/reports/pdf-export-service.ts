import {
  getServiceYearFileName,
  renderServiceYearHtml,
  type ServiceYearDocument,
} from '@/lib/reports/service-year-html';
import type { AppServices } from '@/services/app-services';

export async function exportServiceYearPdf(
  { pdfPrinter, shareSheet }: Pick<AppServices, 'pdfPrinter' | 'shareSheet'>,
  document: ServiceYearDocument
): Promise<void> {
  const uri = await pdfPrinter.printToFile(renderServiceYearHtml(document), document.paperSize);
  await shareSheet.shareFile({
    fileName: getServiceYearFileName(document),
    mimeType: 'application/pdf',
    source: { uri },
  });
}
