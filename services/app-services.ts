import type { ComponentType } from 'react';
import type { FilePicker } from './backup/file-picker';
import type { Database } from './database/database';
import type { Notifier } from './notifications/notifier';
import type { QuestionBank } from './quiz/question-bank';
import type { ChapterSource } from './reading/chapter-source';
import type { PdfPrinter } from './reports/pdf-printer';
import type { Clock } from './service-context';
import type { AppIconSwitcher } from './settings/app-icon-switcher';
import type { ShareSheet } from './sharing/share-sheet';
import type { PagerProps, TimePickerProps } from './system/native-views';
import type {
  DevicePreferences,
  Haptics,
  Lifecycle,
  Links,
  Network,
  SystemUi,
} from './system/system-services';
import type { TimerWidgets } from './widgets/timer-widgets';

/** Every device capability of the app. The entry point supplies each implementation. */
export interface AppServices {
  openDatabase(): Promise<Database>;
  clock: Clock;
  createId(): string;
  getDevicePreferences(): DevicePreferences;
  lifecycle: Lifecycle;
  systemUi: SystemUi;
  haptics: Haptics;
  links: Links;
  network: Network;
  notifier: Notifier;
  chapterSource: ChapterSource;
  questionBank: QuestionBank;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  pdfPrinter: PdfPrinter;
  appIconSwitcher: AppIconSwitcher;
  timerWidgets: TimerWidgets;
  Pager: ComponentType<PagerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

/** The services once the database is open. Satisfies `ServiceContext`. */
export interface AppContext extends AppServices {
  database: Database;
}
