import { randomUUID } from 'expo-crypto';
import type { AppServices } from '@/services/app-services';
import { bundledQuestionBank } from '@/services/quiz/bundled-question-bank';
import { BIBLE_API_URL, createBibleApiClient } from '@/services/reading/bible-api-client';
import { appStateLifecycle } from '@/services/system/app-state-lifecycle';
import { getDevicePreferences } from '@/services/system/device-preferences';
import { deviceAppIconSwitcher } from './app-icon-switcher';
import { DevicePager } from './DevicePager';
import { DeviceTimePicker } from './DeviceTimePicker';
import { openDeviceDatabase } from './database';
import { deviceFilePicker } from './file-picker';
import { deviceNotifier } from './notifier';
import { devicePdfPrinter } from './pdf-printer';
import { deviceShareSheet } from './share-sheet';
import { deviceHaptics, deviceLinks, deviceNetwork, deviceSystemUi } from './system';

/** The phone's services, apart from the widgets, which the entry point picks by platform. */
export const deviceServices: Omit<AppServices, 'timerWidgets'> = {
  openDatabase: openDeviceDatabase,
  clock: { getNow: () => new Date() },
  createId: randomUUID,
  getDevicePreferences,
  lifecycle: appStateLifecycle,
  systemUi: deviceSystemUi,
  haptics: deviceHaptics,
  links: deviceLinks,
  network: deviceNetwork,
  notifier: deviceNotifier,
  chapterSource: createBibleApiClient(BIBLE_API_URL),
  questionBank: bundledQuestionBank,
  shareSheet: deviceShareSheet,
  filePicker: deviceFilePicker,
  pdfPrinter: devicePdfPrinter,
  appIconSwitcher: deviceAppIconSwitcher,
  Pager: DevicePager,
  TimePicker: DeviceTimePicker,
};
