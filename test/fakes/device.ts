import { randomUUID } from 'node:crypto';
import { createDatabase } from '@/services/database/database';
import type { DevicePreferences } from '@/services/system/system-services';
import { createFakeAppIconSwitcher } from './app-icon-switcher';
import { createFakeChapterSource } from './chapter-source';
import { createFakeClock } from './clock';
import { createFaultyConnection } from './faulty-connection';
import { createFakeFilePicker } from './file-picker';
import { createFakeLifecycle } from './lifecycle';
import { openNodeSqliteConnection } from './node-sqlite-connection';
import { createFakeNotifier } from './notifier';
import { createFakeQuestionBank } from './question-bank';
import { createFakePdfPrinter, createFakeShareSheet } from './sharing';
import { createFakeTimerWidgets } from './timer-widgets';

export interface FakeDeviceOptions {
  /** Local time; Thursday, 14 January 2027 at 9:15 by default. */
  now?: string;
  preferences?: Partial<DevicePreferences>;
}

/** A phone with an empty, migrated database. It has every service but the two native views. */
export async function createFakeDevice({
  now = '2027-01-14T09:15',
  preferences,
}: FakeDeviceOptions = {}) {
  const connection = createFaultyConnection(openNodeSqliteConnection());
  const database = await createDatabase(connection);
  const network = {
    isConnected: true,
    isOffline: async (): Promise<boolean> => !network.isConnected,
  };
  return {
    connection,
    database,
    openDatabase: async () => database,
    clock: createFakeClock(now),
    createId: (): string => randomUUID(),
    getDevicePreferences: (): DevicePreferences => ({
      languageCodes: ['en'],
      regionCode: 'GB',
      firstWeekday: 1,
      uses24HourClock: true,
      ...preferences,
    }),
    lifecycle: createFakeLifecycle(),
    systemUi: { hideSplashScreen: jest.fn(), applyAppearance: jest.fn() },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    links: {
      openUrl: jest.fn(async (_url: string) => undefined),
      openSystemSettings: jest.fn(async () => undefined),
    },
    network,
    notifier: createFakeNotifier(),
    chapterSource: createFakeChapterSource(),
    questionBank: createFakeQuestionBank(),
    shareSheet: createFakeShareSheet(),
    filePicker: createFakeFilePicker(),
    pdfPrinter: createFakePdfPrinter(),
    appIconSwitcher: createFakeAppIconSwitcher(),
    timerWidgets: createFakeTimerWidgets(),
  };
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;
