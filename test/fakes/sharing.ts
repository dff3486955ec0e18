import type { PaperSize } from '@/lib/reports/paper-size';
import type { SharedFile, ShareOutcome } from '@/services/sharing/share-sheet';

export function createFakeShareSheet() {
  const shareSheet = {
    sharedTexts: [] as string[],
    sharedFiles: [] as SharedFile[],
    textOutcome: 'shared' as ShareOutcome,
    isFailing: false,
    async shareText(text: string) {
      if (shareSheet.isFailing) throw new Error('injected share sheet fault');
      shareSheet.sharedTexts.push(text);
      return shareSheet.textOutcome;
    },
    async shareFile(file: SharedFile) {
      if (shareSheet.isFailing) throw new Error('injected share sheet fault');
      shareSheet.sharedFiles.push(file);
    },
  };
  return shareSheet;
}

export function createFakePdfPrinter() {
  const printJobs: { html: string; paperSize: PaperSize }[] = [];
  return {
    printJobs,
    async printToFile(html: string, paperSize: PaperSize) {
      printJobs.push({ html, paperSize });
      return `file:///cache/print-${printJobs.length}.pdf`;
    },
  };
}
