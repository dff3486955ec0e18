import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IsoDate, IsoMonth } from '@/lib/dates/calendar';
import type { ServiceYear } from '@/lib/ministry/service-year';
import type { BookCode, ChapterReference } from '@/lib/reading/books';
import type { Passage } from '@/lib/reading/passage';

/** The BookOrder screen reports each change through these params of the screen that opened it. */
type PlanDraftParams = { bookOrder?: BookCode[] } | undefined;

export type TabParams = { Ministry: undefined; Bible: undefined };

export type StackParams = {
  Onboarding: PlanDraftParams;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DayEntry: { date: IsoDate };
  Timer: undefined;
  Calendar: { month: IsoMonth };
  ServiceYear: { serviceYear: ServiceYear };
  EarlierTotals: { serviceYear: ServiceYear };
  MonthlyReport: { month: IsoMonth };
  Settings: undefined;
  RoleHistory: undefined;
  About: undefined;
  Book: { bookCode: BookCode };
  Reader: {
    reference: ChapterReference;
    /** The verses to set off and scroll to. */
    passage?: Passage;
    /** Makes the Reader mark this Memorial passage in place of the chapter. */
    memorialPassageId?: string;
  };
  PlanSetup: PlanDraftParams;
  BookOrder: { initialOrder: readonly BookCode[]; openerRouteKey: string };
  NewCycle: undefined;
  Memorial: undefined;
  /** One round for each chapter. */
  Quiz: { chapters: ChapterReference[] };
  Achievements: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
