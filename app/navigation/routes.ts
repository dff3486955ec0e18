import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IsoDate, IsoMonth } from '@/lib/dates/calendar';
import type { ServiceYear } from '@/lib/ministry/service-year';

export type TabParams = { Ministry: undefined; Bible: undefined };

export type StackParams = {
  Onboarding: undefined;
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
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
