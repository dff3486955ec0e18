import type { AppServices } from '@/services/app-services';
import { appStateLifecycle } from '@/services/system/app-state-lifecycle';
import { getDevicePreferences } from '@/services/system/device-preferences';
import { previewAppIconSwitcher } from './stand-ins/app-icon-switcher';
import { previewChapterSource } from './stand-ins/chapter-source';
import { openPreviewDatabase } from './stand-ins/database';
import { previewFilePicker } from './stand-ins/file-picker';
import { previewNotifier } from './stand-ins/notifier';
import { PreviewPager } from './stand-ins/PreviewPager';
import { PreviewTimePicker } from './stand-ins/PreviewTimePicker';
import { previewQuestionBank } from './stand-ins/question-bank';
import { previewPdfPrinter, previewShareSheet } from './stand-ins/sharing';
import { previewTimerWidgets } from './stand-ins/timer-widgets';

export const previewServices: AppServices = {
  openDatabase: openPreviewDatabase,
  clock: { getNow: () => new Date() },
  createId: () => crypto.randomUUID(),
  getDevicePreferences,
  lifecycle: appStateLifecycle,
  systemUi: {
    hideSplashScreen: () => undefined,
    applyAppearance(_appearance, backgroundColor) {
      document.body.style.backgroundColor = backgroundColor;
    },
  },
  haptics: { playSelection: () => undefined, playSuccess: () => undefined },
  links: {
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
  },
  network: { isOffline: async () => !navigator.onLine },
  notifier: previewNotifier,
  chapterSource: previewChapterSource,
  questionBank: previewQuestionBank,
  shareSheet: previewShareSheet,
  filePicker: previewFilePicker,
  pdfPrinter: previewPdfPrinter,
  appIconSwitcher: previewAppIconSwitcher,
  timerWidgets: previewTimerWidgets,
  Pager: PreviewPager,
  TimePicker: PreviewTimePicker,
};
